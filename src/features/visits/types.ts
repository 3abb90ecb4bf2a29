import type { DisplayPhoto } from '@/features/photos/core';
import type { Visit } from '@/lib/db';

import type { TimelineVisit } from './services/timeline';

/** What it takes to show a visit, from this diary or from a public story. */
export interface DisplayVisit {
  visit: Pick<Visit, 'id' | 'authorId' | 'takenAtLocal' | 'isDateEstimated' | 'note'>;
  photos: DisplayPhoto[];
  author: TimelineVisit['author'];
}
