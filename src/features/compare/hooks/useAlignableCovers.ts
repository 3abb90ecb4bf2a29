import { canAlignVisit } from '@/features/alignment';
import type { VisitCover } from '@/features/visits';
import type { Tree } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';

import type { VisitPair } from '../utils/visitPair';

/** Returns the visits of `pair` that this device aligns, the later one first. */
export function useAlignableCovers(tree: Tree, { then, now }: VisitPair): VisitCover[] {
  const { userId } = useDiary();
  return [now, then].filter(({ visit }) => canAlignVisit(userId, tree, visit));
}
