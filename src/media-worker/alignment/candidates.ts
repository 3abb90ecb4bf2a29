import type { Size } from '../../shared/types/size';
import { getCornerDistance, type Similarity } from '../../shared/utils/similarity';

const DUPLICATE_DISTANCE_PX = 4;

/** A possible transform, in the pixels of one pyramid level. */
export interface Candidate {
  transform: Similarity;
  score: number;
}

/** Returns the best `maxCount` candidates, best first, without near duplicates. */
export function selectCandidates(
  candidates: Candidate[],
  size: Size,
  maxCount: number,
): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    const isDuplicate = selected.some(
      ({ transform }) =>
        getCornerDistance(transform, candidate.transform, size) < DUPLICATE_DISTANCE_PX,
    );
    if (!isDuplicate) {
      selected.push(candidate);
    }
    if (selected.length === maxCount) {
      break;
    }
  }
  return selected;
}
