import { setImmediate } from 'node:timers/promises';

import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeApiError, installFakeApi, SIGN_IN_CODE } from '@test/fakes/fakeApi';

import { getSessionUserId, loadSession, sessionStore } from '@/features/session/core';
import { createDraft, listDrafts, updateVisit } from '@/features/visits/core';
import { photos, trees, visits } from '@/lib/db';
import { GUEST_USER_ID } from '@/lib/diary';

import { deleteAccount } from './deleteAccount';
import { runDiaryHandover } from './diaryHandover';
import { completeSignIn, verifySignInCode } from './signIn';
import { signOut } from './signOut';

let api;
let platform;

beforeEach(() => {
  api = installFakeApi();
  platform = createFakePlatform();
  sessionStore.setState({ account: null, token: null });
});

function openSessionDiary() {
  return createTestDiary(platform, getSessionUserId(sessionStore.getState()));
}

/** Does what the shell does after each change of account. */
async function switchDiary() {
  const diary = await openSessionDiary();
  await runDiaryHandover(diary);
  return diary;
}

async function startSignIn(email = 'jo@example.com', shouldMerge = true) {
  const session = api.createSession(email, 'Jo');
  await completeSignIn(await openSessionDiary(), { session, shouldMerge });
}

async function signIn(...parameters) {
  await startSignIn(...parameters);
  return switchDiary();
}

async function addTreeWithVisit(diary, name = 'Old oak') {
  await createTestVisit(diary, await createTestTree(diary, { name }));
}

/** Returns the name of the tree of each photo whose file exists. */
async function listIntactTrees(diary) {
  const { read } = diary.database;
  const [treeRows, visitRows] = [await read.select().from(trees), await read.select().from(visits)];
  const names = [];
  for (const photo of await read.select().from(photos)) {
    const { treeId } = visitRows.find(({ id }) => id === photo.visitId);
    if (await diary.files.getByteCount(photo.localPath)) {
      names.push(treeRows.find(({ id }) => id === treeId).name);
    }
  }
  return names.sort();
}

describe('merging the guest diary', () => {
  it('makes the account the owner and the author', async () => {
    await addTreeWithVisit(await openSessionDiary());

    const { database, userId } = await signIn();

    expect(await database.read.select().from(trees)).toMatchObject([{ ownerId: userId }]);
    expect(await database.read.select().from(visits)).toMatchObject([{ authorId: userId }]);
  });

  it('leaves an empty guest diary', async () => {
    await addTreeWithVisit(await openSessionDiary());

    await signIn();

    const guest = await createTestDiary(platform, GUEST_USER_ID);
    expect(await guest.database.read.select().from(trees)).toEqual([]);
    expect(await guest.files.listFiles('photos')).toEqual([]);
  });

  it('brings an unsaved photo along', async () => {
    const guest = await openSessionDiary();
    await createDraft(guest, { treeId: null, photos: [await createTestPhoto(guest)] });

    const diary = await signIn();

    expect(await listDrafts(diary)).toHaveLength(1);
    expect(await diary.files.listFiles('photos')).toHaveLength(1);
  });

  it('continues after an interruption between the copy and the deletion', async () => {
    const guest = await openSessionDiary();
    await addTreeWithVisit(guest, 'First');
    await addTreeWithVisit(guest, 'Second');
    await startSignIn();
    const { write } = guest.database;
    jest
      .spyOn(guest.database, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('Killed'));
    await expect(switchDiary()).rejects.toThrow('Killed');

    const diary = await switchDiary();

    expect(await listIntactTrees(diary)).toEqual(['First', 'Second']);
  });

  it('leaves the trees with the guest when the user declines', async () => {
    const guest = await openSessionDiary();
    await addTreeWithVisit(guest);

    const diary = await signIn('jo@example.com', false);

    expect(await listIntactTrees(diary)).toEqual([]);
    expect(await listIntactTrees(guest)).toEqual(['Old oak']);
  });
});

describe('signing out', () => {
  async function signOutWithUnsyncedTree(shouldRemoveDiary) {
    const diary = await signIn();
    await addTreeWithVisit(diary);
    await signOut(diary, { shouldRemoveDiary });
    await switchDiary();
  }

  it('hides unsynced visits from the next account', async () => {
    await signOutWithUnsyncedTree(false);

    expect(await listIntactTrees(await signIn('maya@example.com'))).toEqual([]);
  });

  it('brings unsynced visits back for the same account', async () => {
    await signOutWithUnsyncedTree(false);
    await signOut(await signIn('maya@example.com'), { shouldRemoveDiary: false });
    await switchDiary();

    expect(await listIntactTrees(await signIn())).toEqual(['Old oak']);
  });

  it('stays signed out when the server no longer knows the token', async () => {
    const diary = await signIn();
    api.routes['delete /auth/session'] = () => {
      throw new FakeApiError(401, 'unauthorized');
    };
    const { setItem } = platform.preferenceStore;
    platform.preferenceStore.setItem = (key, value) =>
      setImmediate().then(() => setItem(key, value));

    await signOut(diary, { shouldRemoveDiary: false });
    await setImmediate();

    expect(await loadSession(platform)).toEqual({ account: null, token: null });
  });

  it('removes the diary from the phone on request', async () => {
    await signOutWithUnsyncedTree(true);

    expect(await (await signIn()).files.listFiles('photos')).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('keeps the diary as a guest', async () => {
    const diary = await signIn();
    await addTreeWithVisit(diary);

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(api.accounts).toEqual([]);
    expect(await listIntactTrees(await switchDiary())).toEqual(['Old oak']);
  });

  it('stops with the missing count when an original cannot be downloaded', async () => {
    const diary = await signIn();
    await addTreeWithVisit(diary);
    await diary.database.write((tx) =>
      tx.update(photos).set({ localPath: null, remoteKey: 'key' }),
    );

    const deletion = deleteAccount(diary, { shouldKeepDiary: true });

    await expect(deletion).rejects.toThrow('1 photo still has to be downloaded');
    expect(api.accounts).toHaveLength(1);
  });

  it('makes one copy when the first attempt fails on the server', async () => {
    const diary = await signIn();
    await addTreeWithVisit(diary);
    jest
      .spyOn(api.routes, 'delete /me')
      .mockRejectedValueOnce(new FakeApiError(503, 'service_unavailable'));
    await expect(deleteAccount(diary, { shouldKeepDiary: true })).rejects.toThrow('having trouble');

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await switchDiary())).toEqual(['Old oak']);
  });

  it('keeps a note that was written between two attempts', async () => {
    const diary = await signIn();
    const { visitId } = await createTestVisit(diary, await createTestTree(diary));
    jest
      .spyOn(api.routes, 'delete /me')
      .mockRejectedValueOnce(new FakeApiError(503, 'service_unavailable'));
    await expect(deleteAccount(diary, { shouldKeepDiary: true })).rejects.toThrow('having trouble');
    await updateVisit(diary, { visitId, values: { note: 'Bees' } });

    await deleteAccount(diary, { shouldKeepDiary: true });

    const guestVisits = await (await switchDiary()).database.read.select().from(visits);
    expect(guestVisits.map(({ note }) => note)).toContain('Bees');
  });

  it('keeps a tree whose photo the guest diary has in another tree', async () => {
    const guest = await openSessionDiary();
    await addTreeWithVisit(guest, 'Guest tree');
    const [{ sourceHash }] = await guest.database.read.select().from(photos);
    const diary = await signIn('jo@example.com', false);
    await addTreeWithVisit(diary, 'Memorial');
    await diary.database.write((tx) => tx.update(photos).set({ sourceHash }));

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await switchDiary())).toEqual(['Guest tree', 'Memorial']);
  });

  it('keeps the other photos when one file is missing', async () => {
    const diary = await signIn();
    const { photoId } = await createTestVisit(diary, await createTestTree(diary));
    await diary.files.delete(`photos/${photoId}.jpg`);
    await addTreeWithVisit(diary, 'Intact');

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await switchDiary())).toEqual(['Intact']);
  });
});

describe('signing in after the account was deleted elsewhere', () => {
  async function createStrandedDiary() {
    const diary = await signIn();
    await addTreeWithVisit(diary);
    api.accounts.pop();
    return diary;
  }

  async function verifyCode(email = 'jo@example.com') {
    return verifySignInCode(await openSessionDiary(), { email, code: SIGN_IN_CODE });
  }

  it("offers the former account's trees", async () => {
    await createStrandedDiary();

    expect(await verifyCode()).toMatchObject({ offeredTreeCount: 1 });
  });

  it('moves them into the new account, also after a sign-out', async () => {
    await signOut(await createStrandedDiary(), { shouldRemoveDiary: false });
    const session = await verifyCode();

    await completeSignIn(await openSessionDiary(), { session, shouldMerge: true });

    expect(await listIntactTrees(await switchDiary())).toEqual(['Old oak']);
  });

  it("removes the former account's files once they are copied", async () => {
    const formerDiary = await createStrandedDiary();
    const session = await verifyCode();

    await completeSignIn(formerDiary, { session, shouldMerge: true });
    await switchDiary();

    expect(await formerDiary.files.listFiles('photos')).toEqual([]);
  });

  it('offers nothing to another address', async () => {
    await signOut(await createStrandedDiary(), { shouldRemoveDiary: false });

    expect(await verifyCode('maya@example.com')).toMatchObject({ offeredTreeCount: 0 });
  });
});
