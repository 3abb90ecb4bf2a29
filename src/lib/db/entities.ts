import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import { type Photo, photos, type Tree, trees, type Visit, visits } from './schema';

export interface EntityRows {
  tree: Tree;
  visit: Visit;
  photo: Photo;
}

export type Entity = keyof EntityRows;

export const ENTITY_TABLES = { tree: trees, visit: visits, photo: photos };

/** A conflict is settled by the last write to each of these groups. */
export const FIELD_GROUPS: { [E in Entity]: Record<string, (keyof EntityRows[E] & string)[]> } = {
  tree: {
    details: ['name', 'species', 'taxonId', 'storyNote'],
    location: ['lat', 'lng', 'placeName'],
    privacy: ['privacy', 'exactLocation'],
    reminder: ['reminderDays'],
    memorial: ['memorial'],
    deletion: ['deletedAt'],
  },
  visit: {
    parent: ['treeId'],
    capture: [
      'takenAt',
      'takenAtLocal',
      'utcOffsetMinutes',
      'isDateEstimated',
      'lat',
      'lng',
      'headingDeg',
      'pitchDeg',
    ],
    note: ['note'],
    deletion: ['deletedAt'],
  },
  photo: {
    alignment: ['alignment'],
    deletion: ['deletedAt'],
  },
};

export type DerivedColumn = 'sortName' | 'searchText';

/** Computes the columns that are a function of a row's other columns. */
export const DERIVE_COLUMNS: { [E in Entity]: (row: EntityRows[E]) => Partial<EntityRows[E]> } = {
  tree: ({ name, species, placeName, storyNote, memorial }) => ({
    sortName: normalizeSearchText(name),
    searchText: normalizeSearchText(
      // The first line identifies the tree. Search matches the tree's visits on that line alone.
      [
        [name, species, placeName, memorial?.personName].join(' '),
        storyNote,
        memorial?.dedication,
      ].join('\n'),
    ),
  }),
  visit: ({ note }) => ({ searchText: normalizeSearchText(note) }),
  photo: () => ({}),
};
