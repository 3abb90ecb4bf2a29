import type { ApiSchemas } from '@/lib/api';
import { memberships, users } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { createSignedInDiary } from './createSignedInDiary';
import { createTestTree } from './factories';
import { installFakeApi } from './fakes/fakeApi';

const JOINED_AT = '2027-01-01T12:00:00.000Z';

export const CREATED_INVITE: ApiSchemas['CreatedInvite'] = {
  id: 'invite-1',
  token: 'token-1',
  url: 'https://leafback.example/join/token-1',
  createdAt: '2027-01-10T12:00:00.000Z',
  expiresAt: '2027-01-24T12:00:00.000Z',
};

function addMember(
  diary: Diary,
  treeId: string,
  { id, displayName, role }: { id: string; displayName: string; role: 'owner' | 'keeper' },
) {
  return diary.database.write(async (tx) => {
    await tx.insert(users).values({ id, displayName, createdAt: JOINED_AT });
    await tx
      .insert(memberships)
      .values({ treeId, userId: id, role, joinedAt: JOINED_AT, isHiddenFromPublic: false });
  });
}

/** Jo's signed-in phone, with a tree that Jo keeps in `role` together with Maya (id `maya`). */
export async function createSharedTreeDiary(role: 'owner' | 'keeper') {
  const api = installFakeApi();
  api.routes['get /invites'] = () => ({ invites: [] });
  const diary = await createSignedInDiary(api);
  const isOwner = role === 'owner';
  const treeId = await createTestTree(isOwner ? diary : { ...diary, userId: 'maya' });
  await addMember(diary, treeId, { id: diary.userId, displayName: 'Jo', role });
  await addMember(diary, treeId, {
    id: 'maya',
    displayName: 'Maya',
    role: isOwner ? 'keeper' : 'owner',
  });
  return { api, diary, treeId };
}
