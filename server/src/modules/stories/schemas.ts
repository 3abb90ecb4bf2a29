import { z } from '@hono/zod-openapi';

import { idSchema } from '../../http/fieldSchemas.ts';
import { alignmentSchema } from '../sync/groupSchemas.ts';
import { personSchema } from '../users/schemas.ts';

// These schemas are allowlists. Every public response is parsed through one, which drops any field
// that is not declared here.

const nextCursorSchema = z
  .string()
  .nullable()
  .openapi({ description: 'Pass it as `cursor` for the next page. Null on the last page.' });

const storyPhotoSchema = z
  .object({
    id: idSchema,
    width: z.int(),
    height: z.int(),
    alignment: z.union([alignmentSchema, z.null()]),
    thumbnailUrl: z.string().openapi({ description: "Relative to the API's address." }),
    displayUrl: z.string(),
  })
  .openapi('StoryPhoto');

const storyVisitFields = {
  id: idSchema,
  takenAtLocal: z.string(),
  isDateEstimated: z.boolean(),
  note: z.string(),
  author: personSchema,
  photos: z
    .array(storyPhotoSchema)
    .openapi({ description: 'Never empty. The first is the cover.' }),
};

const storyVisitSchema = z.object(storyVisitFields).openapi('StoryVisit');

export const storyVisitPageSchema = z
  .object({ visits: z.array(storyVisitSchema), nextCursor: nextCursorSchema })
  .openapi('StoryVisitPage');

const storyIdentityFields = {
  id: idSchema.openapi({ description: "The tree's id." }),
  name: z.string(),
  species: z.string().nullable(),
  isMemorial: z.boolean(),
};

export const storySummarySchema = z
  .object({ ...storyIdentityFields, thumbnailUrl: z.string().nullable() })
  .openapi('StorySummary');

const storyLocationSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    radiusMeters: z.number().nullable().openapi({ description: 'Null for an exact location.' }),
    placeName: z.string().nullable().openapi({ description: 'Null for an approximate location.' }),
  })
  .openapi('StoryLocation');

const storyMemorialSchema = z
  .object({
    personName: z.string(),
    bornDate: z.string().nullable(),
    diedDate: z.string().nullable(),
    dedication: z.string(),
  })
  .openapi('StoryMemorial');

const storyCreditSchema = z
  .object({
    ...personSchema.shape,
    isOwner: z.boolean(),
    visitCount: z.int(),
    isFollowed: z.boolean(),
  })
  .openapi('StoryCredit');

export const storySchema = z
  .object({
    id: idSchema,
    url: z.string().openapi({ description: 'The link to share.' }),
    name: z.string(),
    species: z.string().nullable(),
    storyNote: z.string(),
    memorial: z.union([storyMemorialSchema, z.null()]),
    location: storyLocationSchema,
    credits: z
      .array(storyCreditSchema)
      .openapi({ description: 'The owner first, unless opted out.' }),
    visitCount: z.int(),
    likeCount: z.int(),
    isLiked: z.boolean(),
    isFollowed: z.boolean(),
    oldestVisit: z.union([storyVisitSchema, z.null()]),
    ...storyVisitPageSchema.shape,
  })
  .openapi('Story');

export const personPageSchema = z
  .object({
    person: personSchema,
    isFollowed: z.boolean(),
    stories: z.array(storySummarySchema),
    nextCursor: nextCursorSchema,
  })
  .openapi('PersonPage');

const feedItemSchema = z
  .object({ ...storyVisitFields, story: z.object(storyIdentityFields) })
  .openapi('FeedItem');

export const feedPageSchema = z
  .object({ visits: z.array(feedItemSchema), nextCursor: nextCursorSchema })
  .openapi('FeedPage');

/** Any text is accepted, so that a damaged link gives the usual 404. */
export const linkParamsSchema = z.object({ id: z.string().openapi({ format: 'uuid' }) });

export const pageQuerySchema = z.object({ cursor: z.string().optional() });

export type Story = z.infer<typeof storySchema>;
export type StoryLocation = z.infer<typeof storyLocationSchema>;
export type StoryCredit = z.infer<typeof storyCreditSchema>;
export type StoryPhoto = z.infer<typeof storyPhotoSchema>;
export type StorySummary = z.infer<typeof storySummarySchema>;
export type StoryVisitPage = z.infer<typeof storyVisitPageSchema>;
export type PersonPage = z.infer<typeof personPageSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
