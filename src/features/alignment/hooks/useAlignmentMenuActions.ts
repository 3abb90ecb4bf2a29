import { router } from 'expo-router';
import Move from 'lucide-react-native/icons/move';

import type { GetVisitMenuActions } from '@/features/visits';
import { useDiary } from '@/lib/diary/hooks';
import { alignmentStrings } from '@/shared/constants/strings/alignment';

import { canAlignVisit } from '../utils/canAlignVisit';

/** Returns the visit menu's entry for the manual adjustment. */
export function useAlignmentMenuActions(): GetVisitMenuActions {
  const { userId } = useDiary();
  return ({ visit }, tree) => {
    const action = {
      label: alignmentStrings.menuAction,
      icon: Move,
      onPress: () => router.push(`/visit/${visit.id}/align`),
    };
    return canAlignVisit(userId, tree, visit) ? [action] : [];
  };
}
