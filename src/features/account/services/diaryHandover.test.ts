import { setImmediate } from 'node:timers/promises';

import { addTreeWithVisit, createAccountPhone, listIntactTrees } from '@test/accountSteps';
import { createTestDiary, createTestPhoto } from '@test/factories';
import { FakeApiError } from '@test/fakes/fakeApi';

import { loadSession, sessionStore } from '@/features/session/core';
import { syncDiary } from '@/features/sync/core';
import { createDraft, listDrafts } from '@/features/visits/core';
import { trees, visits } from '@/lib/db';
import { GUEST_USER_ID } from '@/lib/diary';

import { signOut } from './signOut';

let phone;

beforeEach(() => {
  phone = createAccountPhone();
});

describe('merging the guest diary', () => {
  it('makes the account the owner and the author', async () => {
    await addTreeWithVisit(await phone.openSessionDiary());

    const { database, userId } = await phone.signIn();

    expect(await database.read.select().from(trees)).toMatchObject([{ ownerId: userId }]);
    expect(await database.read.select().from(visits)).toMatchObject([{ authorId: userId }]);
  });

  it('leaves an empty guest diary', async () => {
    await addTreeWithVisit(await phone.openSessionDiary());

    await phone.signIn();

    const guest = await createTestDiary(phone.platform, GUEST_USER_ID);
    expect(await guest.database.read.select().from(trees)).toEqual([]);
    expect(await guest.files.listFiles('photos')).toEqual([]);
  });

  it('brings an unsaved photo along', async () => {
    const guest = await phone.openSessionDiary();
    await createDraft(guest, { treeId: null, photos: [await createTestPhoto(guest)] });

    const diary = await phone.signIn();

    expect(await listDrafts(diary)).toHaveLength(1);
    expect(await diary.files.listFiles('photos')).toHaveLength(1);
  });

  it('continues after an interruption between the copy and the deletion', async () => {
    const guest = await phone.openSessionDiary();
    await addTreeWithVisit(guest, 'First');
    await addTreeWithVisit(guest, 'Second');
    await phone.startSignIn();
    const { write } = guest.database;
    jest
      .spyOn(guest.database, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('Killed'));
    await expect(phone.switchDiary()).rejects.toThrow('Killed');

    const diary = await phone.switchDiary();

    expect(await listIntactTrees(diary)).toEqual(['First', 'Second']);
  });

  it('leaves the trees with the guest when the user declines', async () => {
    const guest = await phone.openSessionDiary();
    await addTreeWithVisit(guest);

    const diary = await phone.signIn('jo@example.com', false);

    expect(await listIntactTrees(diary)).toEqual([]);
    expect(await listIntactTrees(guest)).toEqual(['Old oak']);
  });
});

describe('signing out', () => {
  async function signOutWithUnsyncedTree(shouldRemoveDiary) {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary);
    await signOut(diary, { shouldRemoveDiary });
    await phone.switchDiary();
  }

  it('hides unsynced visits from the next account', async () => {
    await signOutWithUnsyncedTree(false);

    expect(await listIntactTrees(await phone.signIn('maya@example.com'))).toEqual([]);
  });

  it('brings unsynced visits back for the same account', async () => {
    await signOutWithUnsyncedTree(false);
    await signOut(await phone.signIn('maya@example.com'), { shouldRemoveDiary: false });
    await phone.switchDiary();

    expect(await listIntactTrees(await phone.signIn())).toEqual(['Old oak']);
  });

  it('keeps unsynced visits through a 401, a sign-out and another account', async () => {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary, 'Ash');
    await addTreeWithVisit(diary, 'Oak');
    phone.api.routes['post /sync/push'] = () => {
      throw new FakeApiError(401, 'unauthorized');
    };
    await syncDiary(diary);
    expect(sessionStore.getState().token).toBeNull();

    await signOut(diary, { shouldRemoveDiary: false });
    await phone.switchDiary();
    await signOut(await phone.signIn('maya@example.com'), { shouldRemoveDiary: false });
    await phone.switchDiary();

    expect(await listIntactTrees(await phone.signIn())).toEqual(['Ash', 'Oak']);
  });

  it('stays signed out when the server no longer knows the token', async () => {
    const diary = await phone.signIn();
    phone.api.routes['delete /auth/session'] = () => {
      throw new FakeApiError(401, 'unauthorized');
    };
    const { setItem } = phone.platform.preferenceStore;
    phone.platform.preferenceStore.setItem = (key, value) =>
      setImmediate().then(() => setItem(key, value));

    await signOut(diary, { shouldRemoveDiary: false });
    await setImmediate();

    expect(await loadSession(phone.platform)).toEqual({ account: null, token: null });
  });

  it('removes the diary from the phone on request', async () => {
    await signOutWithUnsyncedTree(true);

    expect(await (await phone.signIn()).files.listFiles('photos')).toEqual([]);
  });
});
