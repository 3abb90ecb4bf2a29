import type { DisplayPhoto } from '@/features/photos/core';
import type { VisitCover } from '@/features/visits/core';
import type { Visit } from '@/lib/db';

export const PAIR_SIDES = ['then', 'now'] as const;

/** A visit of this diary or of a public story. */
export interface ComparableVisit {
  visit: Pick<Visit, 'id' | 'takenAtLocal'>;
  cover: DisplayPhoto;
}

export type PairSide = (typeof PAIR_SIDES)[number];
/** Two different visits. `then` is the earlier one. */
export type VisitPair<Cover extends ComparableVisit = VisitCover> = Record<PairSide, Cover>;

/** Visit ids, which may be missing or belong to a visit that was deleted since. */
export type PairIds = Partial<Record<PairSide, string>>;

/**
 * Finds `ids` in `covers`, which is oldest first. The first and the last visit replace unknown
 * ids. Returns `null` for fewer than two visits.
 */
export function resolveVisitPair<Cover extends ComparableVisit>(
  covers: Cover[],
  ids: PairIds,
): VisitPair<Cover> | null {
  const chosenNow = covers.find(({ visit }) => visit.id === ids.now);
  const first =
    covers.find(({ visit }) => visit.id === ids.then) ??
    covers.find((cover) => cover !== chosenNow);
  const second =
    chosenNow !== undefined && chosenNow !== first
      ? chosenNow
      : covers.filter((cover) => cover !== first).at(-1);
  if (first === undefined || second === undefined) {
    return null;
  }
  return covers.indexOf(first) < covers.indexOf(second)
    ? { then: first, now: second }
    : { then: second, now: first };
}

export function findPairSide(
  pair: VisitPair<ComparableVisit>,
  visitId: string,
): PairSide | undefined {
  return PAIR_SIDES.find((side) => pair[side].visit.id === visitId);
}
