import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import type { TreeAction } from '@/features/trees';
import { timelapseStrings } from '@/shared/constants/strings/timelapse';

import { MIN_TIMELAPSE_VISITS } from './schema';

export const timelapseAction: TreeAction = {
  label: timelapseStrings.title,
  icon: Clapperboard,
  minVisitCount: MIN_TIMELAPSE_VISITS,
  onPress: ({ tree }) => router.push(`/tree/${tree.id}/timelapse`),
};
