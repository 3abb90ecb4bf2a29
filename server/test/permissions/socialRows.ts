import { createInvite } from '../../src/modules/invites/service.ts';
import { buildEdit } from '../changes.ts';
import { createKeeper } from '../scenarios.ts';
import { pushAccepted } from '../syncClient.ts';
import type { Fixture, PermissionRow } from './fixture.ts';

type Expected = PermissionRow['expected'];
type Request = [url: string, json?: object];

const NOBODY: Expected = [404, 404, 404, 404, 404];
const EVERYONE: Expected = [200, 200, 200, 200, 200];
const SIGNED_IN_READ: Expected = [200, 200, 200, 200, 401];
const SIGNED_IN_WRITE: Expected = [204, 204, 204, 204, 401];
const NOBODY_SIGNED_IN: Expected = [404, 404, 404, 404, 401];

function createRow(
  route: string,
  action: string,
  expected: Expected,
  buildRequest: (fixture: Fixture) => Request | Promise<Request>,
): PermissionRow {
  return {
    route,
    action,
    expected,
    async send(actor, fixture) {
      const [url, json] = await buildRequest(fixture);
      const response = await actor.request(route.slice(0, route.indexOf(' ')), url, { json });
      await response.arrayBuffer();
      return response;
    },
  };
}

/** One row for the tree while it is private, and one for it as a public story. */
function createStoryRows(
  route: string,
  action: string,
  expected: { private: Expected; public: Expected },
  buildRequest: (fixture: Fixture) => Request,
): PermissionRow[] {
  return (['private', 'public'] as const).map((privacy) =>
    createRow(
      route,
      `${action} while the tree is ${privacy}`,
      expected[privacy],
      async (fixture) => {
        await pushAccepted(fixture.owner, buildEdit(fixture.tree, 'privacy', { privacy }));
        return buildRequest(fixture);
      },
    ),
  );
}

function inviteToTree({ server, owner, tree }: Fixture) {
  return createInvite(server.dependencies, owner.id, tree.id);
}

const MEMBER_ROWS = [
  createRow('POST /invites', 'invite', [201, 403, 404, 404, 401], ({ tree }) => [
    '/invites',
    { treeId: tree.id },
  ]),
  createRow('GET /invites', 'list invites', [200, 403, 404, 404, 401], ({ tree }) => [
    `/invites?treeId=${tree.id}`,
  ]),
  createRow('DELETE /invites', 'revoke an invite', [204, 403, 404, 404, 401], async (fixture) => [
    `/invites?inviteId=${(await inviteToTree(fixture)).id}`,
  ]),
  createRow('GET /invites/{token}', 'preview with a token', EVERYONE, async (fixture) => [
    `/invites/${(await inviteToTree(fixture)).token}`,
  ]),
  createRow(
    'GET /invites/{token}/cover',
    'see the cover with a token',
    EVERYONE,
    async (fixture) => [`/invites/${(await inviteToTree(fixture)).token}/cover`],
  ),
  createRow(
    'POST /invites/{token}/accept',
    'join with a token',
    SIGNED_IN_READ,
    async (fixture) => [`/invites/${(await inviteToTree(fixture)).token}/accept`],
  ),
  createRow(
    'POST /invites/{token}/accept',
    "join with an invite's id",
    [410, 410, 410, 410, 401],
    async (fixture) => [`/invites/${(await inviteToTree(fixture)).id}/accept`],
  ),
  createRow(
    'DELETE /trees/{treeId}/members/{userId}',
    'remove another keeper',
    [204, 403, 404, 404, 401],
    async ({ server, tree }) => [
      `/trees/${tree.id}/members/${(await createKeeper(server, tree.id)).id}`,
    ],
  ),
  createRow(
    'DELETE /trees/{treeId}/members/{userId}',
    'remove the owner',
    [409, 403, 404, 404, 401],
    ({ tree, owner }) => [`/trees/${tree.id}/members/${owner.id}`],
  ),
  createRow(
    'PUT /trees/{treeId}/owner',
    'make the keeper the owner',
    [204, 403, 404, 404, 401],
    ({ tree, keeper }) => [`/trees/${tree.id}/owner`, { userId: keeper.id }],
  ),
  createRow('PUT /trees/{treeId}/membership', 'opt out', [204, 204, 204, 404, 401], ({ tree }) => [
    `/trees/${tree.id}/membership`,
    { isHiddenFromPublic: true },
  ]),
];

const PUBLIC_READ = { private: NOBODY, public: EVERYONE };
const PUBLIC_WRITE = { private: NOBODY_SIGNED_IN, public: SIGNED_IN_WRITE };

const STORY_ROWS = [
  ...createStoryRows('GET /stories/{id}', 'read the story', PUBLIC_READ, ({ tree }) => [
    `/stories/${tree.id}`,
  ]),
  ...createStoryRows('GET /stories/{id}/visits', 'read the visits', PUBLIC_READ, ({ tree }) => [
    `/stories/${tree.id}/visits`,
  ]),
  ...createStoryRows('GET /people/{id}', "read the keeper's page", PUBLIC_READ, ({ keeper }) => [
    `/people/${keeper.id}`,
  ]),
  ...createStoryRows('PUT /stories/{id}/like', 'like', PUBLIC_WRITE, ({ tree }) => [
    `/stories/${tree.id}/like`,
  ]),
  ...createStoryRows('PUT /stories/{id}/follow', 'follow', PUBLIC_WRITE, ({ tree }) => [
    `/stories/${tree.id}/follow`,
  ]),
  ...createStoryRows(
    'PUT /people/{id}/follow',
    'follow the keeper',
    { private: [404, 400, 404, 404, 401], public: [204, 400, 204, 204, 401] },
    ({ keeper }) => [`/people/${keeper.id}/follow`],
  ),
  ...createStoryRows('POST /reports', "report the keeper's visit", PUBLIC_WRITE, ({ visit }) => [
    '/reports',
    { targetType: 'visit', targetId: visit.id, reason: 'spam' },
  ]),
  createRow('DELETE /stories/{id}/like', 'remove a like', SIGNED_IN_WRITE, ({ tree }) => [
    `/stories/${tree.id}/like`,
  ]),
  createRow('DELETE /stories/{id}/follow', 'unfollow the tree', SIGNED_IN_WRITE, ({ tree }) => [
    `/stories/${tree.id}/follow`,
  ]),
  createRow('DELETE /people/{id}/follow', 'unfollow the keeper', SIGNED_IN_WRITE, ({ keeper }) => [
    `/people/${keeper.id}/follow`,
  ]),
  createRow(
    'PUT /people/{id}/block',
    'block the keeper',
    [204, 400, 204, 204, 401],
    ({ keeper }) => [`/people/${keeper.id}/block`],
  ),
  createRow('DELETE /people/{id}/block', 'unblock the keeper', SIGNED_IN_WRITE, ({ keeper }) => [
    `/people/${keeper.id}/block`,
  ]),
  createRow('GET /me/follows', 'list the own follows', SIGNED_IN_READ, () => ['/me/follows']),
  createRow('GET /me/blocks', 'list the own blocks', SIGNED_IN_READ, () => ['/me/blocks']),
  createRow('GET /me/former-memberships', 'list the own former memberships', SIGNED_IN_READ, () => [
    '/me/former-memberships',
  ]),
  createRow('GET /feed', 'read the own feed', SIGNED_IN_READ, () => ['/feed']),
];

export const SOCIAL_ROWS = [...MEMBER_ROWS, ...STORY_ROWS];
