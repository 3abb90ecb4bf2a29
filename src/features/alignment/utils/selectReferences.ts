import { getDayOfYear } from 'date-fns/getDayOfYear';

import type { VisitCover } from '@/features/visits/core';

import { findMainFrameId, getFrameId } from './referenceFrames';

const DAYS_PER_YEAR = 365;

export interface References {
  /** Up to three photos of the tree's main frame. */
  preferred: VisitCover[];
  /** A photo outside the main frame, with which a second viewpoint can line up. */
  fallback: VisitCover[];
}

function getSeasonDistanceDays(first: VisitCover, second: VisitCover): number {
  const days = Math.abs(
    getDayOfYear(first.visit.takenAtLocal) - getDayOfYear(second.visit.takenAtLocal),
  );
  return Math.min(days, DAYS_PER_YEAR - days);
}

function findNearestInSeason(target: VisitCover, candidates: VisitCover[]): VisitCover | undefined {
  const distances = candidates.map((candidate) => getSeasonDistanceDays(target, candidate));
  return candidates[distances.lastIndexOf(Math.min(...distances))];
}

function getCreationOrder({ visit, cover }: VisitCover): string {
  return `${cover.createdAt} ${visit.takenAt} ${visit.id}`;
}

function removeGapsAndDuplicates(covers: (VisitCover | undefined)[]): VisitCover[] {
  return [...new Set(covers)].filter((cover) => cover !== undefined);
}

/** Returns the ids of the frames that a stored alignment refers to. */
export function listStartedFrameIds(covers: VisitCover[]): Set<string> {
  return new Set(covers.flatMap(({ cover }) => cover.alignment?.referenceFrameId ?? []));
}

/** Chooses the photos to compare `target` with. `covers` are the tree's, oldest first. */
export function selectReferences(target: VisitCover, covers: VisitCover[]): References {
  const startedFrameIds = listStartedFrameIds(covers);
  // Only the earlier of two lone photos starts a frame, or two phones could swap their frames.
  const candidates = covers.filter(
    (other) =>
      other.cover.id !== target.cover.id &&
      other.cover.thumbnailPath !== null &&
      (startedFrameIds.has(getFrameId(other.cover)) ||
        getCreationOrder(other) < getCreationOrder(target)),
  );
  const mainFrameId = findMainFrameId(candidates.map(({ cover }) => cover));
  const members = candidates.filter(({ cover }) => getFrameId(cover) === mainFrameId);
  const outsiders = candidates.filter(({ cover }) => getFrameId(cover) !== mainFrameId);
  const previous = members.filter(({ visit }) => visit.takenAt <= target.visit.takenAt).at(-1);

  return {
    preferred: removeGapsAndDuplicates([
      findNearestInSeason(target, members),
      previous,
      members[0],
    ]),
    fallback: removeGapsAndDuplicates([findNearestInSeason(target, outsiders)]),
  };
}
