import { router } from 'expo-router';
import ImageDown from 'lucide-react-native/icons/image-down';

import type { SheetAction } from '@/shared/components';
import { exportStrings } from '@/shared/constants/strings/export';

export function getExportMenuAction(treeId: string): SheetAction {
  return {
    label: exportStrings.gallery.title,
    icon: ImageDown,
    onPress: () => router.push({ pathname: '/export', params: { treeId } }),
  };
}
