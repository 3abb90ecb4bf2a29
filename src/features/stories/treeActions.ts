import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';

import type { TreeAction } from '@/features/trees';
import type { SheetAction } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { storyStrings } from '@/shared/constants/strings/stories';

function openShareScreen(treeId: string): void {
  router.push(`/tree/${treeId}/share`);
}

export const shareAction: TreeAction = {
  label: commonStrings.share,
  icon: Share,
  onPress: ({ tree }) => openShareScreen(tree.id),
};

export function getPrivacyMenuAction(treeId: string): SheetAction {
  return { label: storyStrings.share.menuItem, icon: Lock, onPress: () => openShareScreen(treeId) };
}
