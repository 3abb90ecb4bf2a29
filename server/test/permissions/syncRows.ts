import { pullResponseSchema, pushResponseSchema } from '../../src/modules/sync/schemas.ts';
import { buildDeletion, buildEdit, buildPhoto, buildVisit } from '../changes.ts';
import { createVisit } from '../scenarios.ts';
import { pushAccepted, uploadPhotoFile } from '../syncClient.ts';
import type { Fixture, PermissionRow } from './fixture.ts';

type Expected = PermissionRow['expected'];

const OWNER_ONLY: Expected = ['ok', 'forbidden', 'forbidden', 'not_found', 401];
const KEEPER_ONLY: Expected = ['forbidden', 'ok', 'forbidden', 'not_found', 401];
const BOTH_MEMBERS: Expected = ['ok', 'ok', 'forbidden', 'not_found', 401];

function createPushRow(
  action: string,
  expected: Expected,
  buildChange: (fixture: Fixture) => object | Promise<object>,
): PermissionRow {
  return {
    route: 'POST /sync/push',
    action,
    expected,
    async send(actor, fixture) {
      const json = { changes: [await buildChange(fixture)] };
      const response = await actor.request('POST', '/sync/push', { json });
      if (!response.ok) return response;
      return pushResponseSchema.parse(await response.json()).results[0]?.status ?? 'no result';
    },
  };
}

function createDownloadRow(
  privacy: 'private' | 'public',
  variant: string,
  expected: Expected,
): PermissionRow {
  return {
    route: 'GET /photos/{id}/{variant}',
    action: `download the ${variant} of a ${privacy} tree's photo`,
    expected,
    async send(actor, { owner, tree, photo }) {
      await pushAccepted(owner, buildEdit(tree, 'privacy', { privacy }));
      return actor.request('HEAD', `/photos/${photo.id}/${variant}`);
    },
  };
}

export const SYNC_ROWS: PermissionRow[] = [
  ...(['details', 'location', 'privacy', 'reminder', 'memorial', 'deletion'] as const).map(
    (group) =>
      createPushRow(`write the tree's ${group}`, OWNER_ONLY, ({ tree }) =>
        buildEdit(tree, group, {}),
      ),
  ),
  createPushRow('add a visit', BOTH_MEMBERS, ({ tree }) => buildVisit(tree.id)),
  ...(['parent', 'capture', 'note'] as const).map((group) =>
    createPushRow(`write the ${group} of the keeper's visit`, KEEPER_ONLY, ({ visit }) =>
      buildEdit(visit, group, {}),
    ),
  ),
  createPushRow("delete the keeper's visit", BOTH_MEMBERS, ({ visit }) => buildDeletion(visit)),
  createPushRow("delete the owner's visit", OWNER_ONLY, async ({ owner, tree }) =>
    buildDeletion((await createVisit(owner, tree.id)).visit),
  ),
  createPushRow("add a photo to the keeper's visit", KEEPER_ONLY, ({ visit }) =>
    buildPhoto(visit.id),
  ),
  createPushRow("delete the keeper's photo", KEEPER_ONLY, ({ photo }) => buildDeletion(photo)),
  createPushRow("align the keeper's photo", BOTH_MEMBERS, ({ photo }) =>
    buildEdit(photo, 'alignment', {}),
  ),
  createPushRow("align the owner's photo", OWNER_ONLY, async ({ owner, tree }) =>
    buildEdit((await createVisit(owner, tree.id)).photo, 'alignment', {}),
  ),
  {
    route: 'GET /sync/pull',
    action: 'read the tree after naming its records in a push',
    async send(actor, { tree, visit, photo }) {
      await actor.request('POST', '/sync/push', { json: { changes: [tree, visit, photo] } });
      const response = await actor.request('GET', '/sync/pull');
      if (!response.ok) return response;
      const { changes } = pullResponseSchema.parse(await response.json());
      return changes.map(({ entity }) => entity).join(' ');
    },
    expected: [
      'user user user tree membership membership visit photo',
      'user user user tree membership membership visit photo',
      'user',
      'user',
      401,
    ],
  },
  {
    route: 'POST /photos',
    action: "upload the keeper's photo",
    send: (actor, { photo, file }) => uploadPhotoFile(actor, photo.id, file),
    expected: [403, 200, 404, 404, 401],
  },
  createDownloadRow('private', 'thumbnail', [200, 200, 404, 404, 404]),
  createDownloadRow('private', 'display', [200, 200, 404, 404, 404]),
  createDownloadRow('private', 'original', [200, 200, 404, 404, 404]),
  createDownloadRow('public', 'thumbnail', [200, 200, 200, 200, 200]),
  createDownloadRow('public', 'display', [200, 200, 200, 200, 200]),
  createDownloadRow('public', 'original', [200, 200, 404, 404, 404]),
];
