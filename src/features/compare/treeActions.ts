import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';

import type { TreeAction } from '@/features/trees';
import { compareStrings } from '@/shared/constants/strings/compare';

export const COMPARE_ACTIONS: TreeAction[] = [
  {
    label: compareStrings.title,
    icon: Columns2,
    minVisitCount: 2,
    onPress: ({ tree }) => router.push(`/tree/${tree.id}/compare`),
  },
  {
    label: compareStrings.thenAndNowTitle,
    icon: Images,
    minVisitCount: 2,
    onPress: ({ tree }) => router.push(`/tree/${tree.id}/then-and-now`),
  },
];
