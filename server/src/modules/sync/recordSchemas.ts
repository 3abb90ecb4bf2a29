import { z } from '@hono/zod-openapi';

import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { photoGroupsSchema, treeGroupsSchema, visitGroupsSchema } from './groupSchemas.ts';

export const entitySchema = z
  .enum(['tree', 'visit', 'photo', 'membership', 'user'])
  .openapi('SyncEntity');

export const writableEntitySchema = z.enum(['tree', 'visit', 'photo']);

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 in lowercase hex');

const identityFields = { id: idSchema, createdAt: instantSchema };

const fixedPhotoFields = {
  visitId: idSchema,
  width: z.int32().min(1),
  height: z.int32().min(1),
  contentHash: sha256Schema,
  sourceHash: sha256Schema,
  sortIndex: z.int32().min(0),
};

const deletionReceivedAtSchema = instantSchema
  .nullable()
  .openapi({ description: 'When the server received the deletion. It purges 30 days later.' });

const treeChangeSchema = z
  .object({ entity: z.literal('tree'), ...identityFields, groups: treeGroupsSchema.partial() })
  .openapi('TreeChange');

const visitChangeSchema = z
  .object({ entity: z.literal('visit'), ...identityFields, groups: visitGroupsSchema.partial() })
  .openapi('VisitChange');

const photoChangeSchema = z
  .object({
    entity: z.literal('photo'),
    ...identityFields,
    ...fixedPhotoFields,
    groups: photoGroupsSchema.partial(),
  })
  .openapi('PhotoChange');

/** What a device pushes: every group on creation, and only the changed groups afterwards. */
export const changeSchema = z.discriminatedUnion('entity', [
  treeChangeSchema,
  visitChangeSchema,
  photoChangeSchema,
]);

const treeRecordSchema = z
  .object({
    entity: z.literal('tree'),
    ...identityFields,
    ownerId: idSchema,
    deletionReceivedAt: deletionReceivedAtSchema,
    groups: treeGroupsSchema,
  })
  .openapi('TreeRecord');

const visitRecordSchema = z
  .object({
    entity: z.literal('visit'),
    ...identityFields,
    authorId: idSchema,
    deletedBy: idSchema.nullable(),
    deletionReceivedAt: deletionReceivedAtSchema,
    groups: visitGroupsSchema,
  })
  .openapi('VisitRecord');

const photoRecordSchema = z
  .object({
    entity: z.literal('photo'),
    ...identityFields,
    ...fixedPhotoFields,
    remoteKey: z.string().nullable().openapi({ description: 'Null until the file is uploaded.' }),
    deletionReceivedAt: deletionReceivedAtSchema,
    groups: photoGroupsSchema,
  })
  .openapi('PhotoRecord');

const membershipRecordSchema = z
  .object({
    entity: z.literal('membership'),
    id: z.string().openapi({ description: '`<treeId>:<userId>`' }),
    createdAt: instantSchema.openapi({ description: 'When the user joined.' }),
    treeId: idSchema,
    userId: idSchema,
    role: z.enum(['owner', 'keeper']),
    isHiddenFromPublic: z.boolean(),
  })
  .openapi('MembershipRecord');

const userRecordSchema = z
  .object({
    entity: z.literal('user'),
    ...identityFields,
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable().openapi({ description: "Relative to the API's address." }),
  })
  .openapi('UserRecord');

/** What a device pulls: a whole record. */
export const recordSchema = z
  .discriminatedUnion('entity', [
    treeRecordSchema,
    visitRecordSchema,
    photoRecordSchema,
    membershipRecordSchema,
    userRecordSchema,
  ])
  .openapi('SyncRecord');

export type Entity = z.infer<typeof entitySchema>;
export type WritableEntity = z.infer<typeof writableEntitySchema>;
export type TreeChange = z.infer<typeof treeChangeSchema>;
export type VisitChange = z.infer<typeof visitChangeSchema>;
export type PhotoChange = z.infer<typeof photoChangeSchema>;
export type Change = z.infer<typeof changeSchema>;
export type TreeRecord = z.infer<typeof treeRecordSchema>;
export type VisitRecord = z.infer<typeof visitRecordSchema>;
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
export type MembershipRecord = z.infer<typeof membershipRecordSchema>;
export type UserRecord = z.infer<typeof userRecordSchema>;
export type SyncRecord = z.infer<typeof recordSchema>;
