import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { ActionSheet } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';

import type { TreeSummary } from '../services/treeSummaries';
import { canEditTree } from '../utils/treePermissions';
import { DeleteTreeSheet } from './DeleteTreeSheet';
import type { TreePageSlots } from './treePageSlots';

const strings = treeStrings.page;

export interface TreeMenuProps extends Pick<
  TreePageSlots,
  'getMenuActions' | 'renderDeleteContent'
> {
  summary: TreeSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function TreeMenu({
  summary,
  isOpen,
  onClose,
  getMenuActions,
  renderDeleteContent,
}: TreeMenuProps): ReactElement {
  const { tree } = summary;
  const isOwner = canEditTree(useDiary().userId, tree);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const closeDeleteSheet = (): void => setIsDeleteSheetOpen(false);

  const actions = [
    isOwner && {
      label: strings.edit,
      icon: Pencil,
      onPress: () => router.push(`/tree/${tree.id}/edit`),
    },
    isOwner && {
      label: strings.movePin,
      icon: MapPin,
      onPress: () => router.push(`/tree/${tree.id}/move-pin`),
    },
    {
      label: strings.import,
      icon: Images,
      onPress: () => router.push(`/import?treeId=${tree.id}`),
    },
    ...(getMenuActions?.(summary) ?? []),
    isOwner && {
      label: strings.delete,
      icon: Trash,
      isDestructive: true,
      onPress: () => setIsDeleteSheetOpen(true),
    },
  ].filter((action) => action !== false);

  return (
    <>
      <ActionSheet title={tree.name} actions={actions} isOpen={isOpen} onClose={onClose} />
      <DeleteTreeSheet summary={summary} isOpen={isDeleteSheetOpen} onClose={closeDeleteSheet}>
        {renderDeleteContent?.(summary, closeDeleteSheet)}
      </DeleteTreeSheet>
    </>
  );
}
