import type { DisplayVisit } from '@/features/visits';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { MenuContent, Story, StoryVisit } from '../types';
import { getPersonName } from './personName';

export function toDisplayVisit({ author, photos, ...visit }: StoryVisit): DisplayVisit {
  return {
    visit: { ...visit, authorId: author.id },
    photos,
    author: { ...author, displayName: getPersonName(author) },
  };
}

export function getVisitMenuContent({ id, takenAtLocal, author }: StoryVisit): MenuContent {
  return {
    title: formatLocalDate(takenAtLocal, 'long'),
    target: { targetType: 'visit', targetId: id },
    author,
  };
}

/** Lists the loaded visits and the story's first one, oldest first, each with its cover. */
export function listStoryCovers({
  visits,
  oldestVisit,
}: Story): { visit: StoryVisit; cover: StoryVisit['photos'][number] }[] {
  const laterVisits = visits.filter(({ id }) => id !== oldestVisit?.id).reverse();
  const allVisits = oldestVisit === null ? laterVisits : [oldestVisit, ...laterVisits];
  return allVisits.flatMap((visit) => visit.photos.slice(0, 1).map((cover) => ({ visit, cover })));
}
