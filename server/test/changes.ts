import { createHash, randomUUID } from 'node:crypto';

import type {
  PhotoChange,
  PhotoRecord,
  TreeChange,
  TreeRecord,
  VisitChange,
  VisitRecord,
} from '../src/modules/sync/recordSchemas.ts';

/** The `updatedAt` of new records, and two later ones for edits. All precede the fake clock. */
export const CREATED_AT = '2026-01-01T09:00:00.000Z';
export const EDITED_AT = '2026-01-02T09:00:00.000Z';
export const EDITED_AGAIN_AT = '2026-01-03T09:00:00.000Z';

type Fields<Group> = Partial<Omit<Group, 'updatedAt'>>;
type TreeGroups = TreeRecord['groups'];
type VisitGroups = VisitRecord['groups'];

export type NewTree = TreeChange & Pick<TreeRecord, 'groups'>;
export type NewVisit = VisitChange & Pick<VisitRecord, 'groups'>;
export type NewPhoto = PhotoChange & Pick<PhotoRecord, 'groups'>;

export type TreeFields = Fields<
  TreeGroups['details'] & TreeGroups['location'] & TreeGroups['privacy'] & TreeGroups['memorial']
>;
export type VisitFields = Fields<VisitGroups['capture'] & VisitGroups['note']>;

const updatedAt = CREATED_AT;

export function buildTree({
  name = 'Old oak',
  species = 'Quercus robur',
  taxonId = null,
  storyNote = '',
  lat = 51.50736,
  lng = -0.12776,
  placeName = '12 Elm Road',
  privacy = 'private',
  exactLocation = false,
  memorial = null,
}: TreeFields = {}): NewTree {
  return {
    entity: 'tree',
    id: randomUUID(),
    createdAt: CREATED_AT,
    groups: {
      details: { updatedAt, name, species, taxonId, storyNote },
      location: { updatedAt, lat, lng, placeName },
      privacy: { updatedAt, privacy, exactLocation },
      reminder: { updatedAt, reminderDays: null },
      memorial: { updatedAt, memorial },
      deletion: { updatedAt, deletedAt: null },
    },
  };
}

export function buildVisit(
  treeId: string,
  { note = 'First leaves', ...capture }: VisitFields = {},
): NewVisit {
  const takenAt = capture.takenAt ?? '2025-04-12T08:30:00.000Z';
  return {
    entity: 'visit',
    id: randomUUID(),
    createdAt: CREATED_AT,
    groups: {
      parent: { updatedAt, treeId },
      capture: {
        updatedAt,
        takenAt,
        takenAtLocal: takenAt.slice(0, 19),
        utcOffsetMinutes: 0,
        isDateEstimated: false,
        lat: 51.50736,
        lng: -0.12776,
        headingDeg: 90,
        pitchDeg: 5,
        ...capture,
      },
      note: { updatedAt, note },
      deletion: { updatedAt, deletedAt: null },
    },
  };
}

/** `file` is the content that a later upload must send. */
export function buildPhoto(visitId: string, file: Uint8Array = new Uint8Array()): NewPhoto {
  const contentHash = createHash('sha256').update(file).digest('hex');
  return {
    entity: 'photo',
    id: randomUUID(),
    createdAt: CREATED_AT,
    visitId,
    width: 600,
    height: 800,
    contentHash,
    sourceHash: contentHash,
    sortIndex: 0,
    groups: { alignment: { updatedAt, alignment: null }, deletion: { updatedAt, deletedAt: null } },
  };
}

/** Builds the change that edits one group of `record`. */
export function buildEdit<
  Item extends NewTree | NewVisit | NewPhoto,
  Name extends keyof Item['groups'] & string,
>(
  record: Item,
  groupName: Name,
  fields: Fields<Item['groups'][Name]>,
  editedAt = EDITED_AT,
): object {
  const groups: Item['groups'] = record.groups;
  return {
    ...record,
    groups: { [groupName]: { ...groups[groupName], ...fields, updatedAt: editedAt } },
  };
}

export function buildDeletion(
  record: NewTree | NewVisit | NewPhoto,
  deletedAt = EDITED_AT,
): object {
  return buildEdit(record, 'deletion', { deletedAt }, deletedAt);
}

export function buildRestoration(
  record: NewTree | NewVisit | NewPhoto,
  restoredAt = EDITED_AGAIN_AT,
): object {
  return buildEdit(record, 'deletion', { deletedAt: null }, restoredAt);
}
