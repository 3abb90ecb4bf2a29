import { describe, expect, it } from 'vitest';

import { buildDeletion, buildRestoration, buildVisit } from '../../../test/changes.ts';
import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { pullRecord, pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer, type TestUser } from '../../../test/testServer.ts';
import { takeDown } from '../moderation/reports.ts';
import { DAY_MS } from '../../time.ts';
import { createdInviteSchema } from './schemas.ts';

const INVALID = { code: 'invite_invalid', message: 'This invite is no longer valid.' };

const server = await createTestServer();

async function createInvitation() {
  const shared = await createSharedTree(server);
  const response = await shared.owner.request('POST', '/invites', {
    json: { treeId: shared.tree.id },
  });
  const invite = createdInviteSchema.parse(await response.json());
  return { ...shared, invite, guest: await server.createUser('Gil') };
}

type Invitation = Awaited<ReturnType<typeof createInvitation>>;

function acceptInvite(user: TestUser, token: string, json?: object) {
  return user.request('POST', `/invites/${token}/accept`, { json });
}

describe('an invite', () => {
  it('is a link that lasts 14 days', async () => {
    const { invite } = await createInvitation();

    expect(invite).toMatchObject({
      url: `http://localhost:3000/join/${invite.token}`,
      expiresAt: '2027-01-24T12:00:00.000Z',
    });
  });

  it('is listed without its token', async () => {
    const { owner, tree, invite } = await createInvitation();

    const response = await owner.request('GET', `/invites?treeId=${tree.id}`);

    expect(await response.json()).toEqual({
      invites: [{ id: invite.id, createdAt: invite.createdAt, expiresAt: invite.expiresAt }],
    });
  });

  it('previews the name, cover and owner, and no location', async () => {
    const { owner, tree, invite, guest } = await createInvitation();
    await createVisit(owner, tree.id);

    const response = await guest.request('GET', `/invites/${invite.token}`);

    expect(await response.json()).toEqual({
      treeId: tree.id,
      name: 'Old oak',
      species: 'Quercus robur',
      isMemorial: false,
      isPublic: false,
      owner: { id: owner.id, displayName: 'Olive', avatarUrl: null },
      coverUrl: `/invites/${invite.token}/cover`,
      expiresAt: invite.expiresAt,
      isMember: false,
    });
  });

  it("does not show an opted-out keeper's photo as its cover", async () => {
    const { keeper, tree, invite } = await createInvitation();
    await createVisit(keeper, tree.id);
    await keeper.request('PUT', `/trees/${tree.id}/membership`, {
      json: { isHiddenFromPublic: true },
    });

    expect((await server.request('GET', `/invites/${invite.token}/cover`)).status).toBe(404);
  });

  it('does not show a photo that was taken down as its cover', async () => {
    const { owner, tree, invite } = await createInvitation();
    const { visit } = await createVisit(owner, tree.id);

    await takeDown(server.dependencies, { targetType: 'visit', targetId: visit.id });

    expect((await server.request('GET', `/invites/${invite.token}/cover`)).status).toBe(404);
  });
});

describe('accepting', () => {
  it('lets the new keeper add a credited visit', async () => {
    const { owner, tree, invite, guest } = await createInvitation();
    const visit = buildVisit(tree.id);

    await acceptInvite(guest, invite.token);
    await pushAccepted(guest, visit);

    expect(await pullRecord(owner, visit.id)).toMatchObject({ authorId: guest.id });
  });

  it('works for several people', async () => {
    const { tree, invite, guest } = await createInvitation();
    await acceptInvite(guest, invite.token);

    const response = await acceptInvite(await server.createUser(), invite.token);

    expect(await response.json()).toEqual({ treeId: tree.id, wasAlreadyMember: false });
  });

  it('records the opt-out, which a repeat does not change', async () => {
    const { tree, invite, guest } = await createInvitation();

    await acceptInvite(guest, invite.token, { isHiddenFromPublic: true });
    await acceptInvite(guest, invite.token, { isHiddenFromPublic: false });

    expect(await pullRecord(guest, `${tree.id}:${guest.id}`)).toMatchObject({
      role: 'keeper',
      isHiddenFromPublic: true,
    });
  });

  it.each<[string, (invitation: Invitation) => unknown]>([
    ['just under 14 days pass', () => server.clock.advance(14 * DAY_MS - 1)],
    [
      'a keeper leaves',
      ({ keeper, tree }) => keeper.request('DELETE', `/trees/${tree.id}/members/${keeper.id}`),
    ],
  ])('still works after %s', async (_description, applyChange) => {
    const invitation = await createInvitation();
    await applyChange(invitation);

    expect((await acceptInvite(invitation.guest, invitation.invite.token)).status).toBe(200);
  });

  it.each<[string, (invitation: Invitation) => unknown]>([
    ['14 days pass', () => server.clock.advance(14 * DAY_MS)],
    [
      'the owner revokes it',
      ({ owner, invite }) => owner.request('DELETE', `/invites?inviteId=${invite.id}`),
    ],
    [
      'a keeper is removed',
      ({ owner, keeper, tree }) =>
        owner.request('DELETE', `/trees/${tree.id}/members/${keeper.id}`),
    ],
    [
      'the tree is transferred',
      ({ owner, keeper, tree }) =>
        owner.request('PUT', `/trees/${tree.id}/owner`, { json: { userId: keeper.id } }),
    ],
    [
      'the owner blocks the guest',
      ({ owner, guest }) => owner.request('PUT', `/people/${guest.id}/block`),
    ],
    [
      'the tree is deleted and restored',
      async ({ owner, tree }) => {
        await pushAccepted(owner, buildDeletion(tree));
        await pushAccepted(owner, buildRestoration(tree));
      },
    ],
  ])('fails after %s', async (_description, applyChange) => {
    const invitation = await createInvitation();
    await applyChange(invitation);

    expect(await (await acceptInvite(invitation.guest, invitation.invite.token)).json()).toEqual(
      INVALID,
    );
  });
});
