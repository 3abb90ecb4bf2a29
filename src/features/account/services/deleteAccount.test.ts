import { addTreeWithVisit, createAccountPhone, listIntactTrees } from '@test/accountSteps';
import { createTestTree, createTestVisit } from '@test/factories';
import { FakeApiError } from '@test/fakes/fakeApi';

import { updateVisit } from '@/features/visits/core';
import { photos, visits } from '@/lib/db';

import { deleteAccount } from './deleteAccount';

let phone;

beforeEach(() => {
  phone = createAccountPhone();
});

describe('deleting the account', () => {
  it('keeps the diary as a guest', async () => {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary);

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(phone.api.accounts).toEqual([]);
    expect(await listIntactTrees(await phone.switchDiary())).toEqual(['Old oak']);
  });

  it('stops with the missing count when an original cannot be downloaded', async () => {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary);
    await diary.database.write((tx) =>
      tx.update(photos).set({ localPath: null, remoteKey: 'key' }),
    );

    const deletion = deleteAccount(diary, { shouldKeepDiary: true });

    await expect(deletion).rejects.toThrow('1 photo still has to be downloaded');
    expect(phone.api.accounts).toHaveLength(1);
  });

  it('makes one copy when the first attempt fails on the server', async () => {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary);
    jest
      .spyOn(phone.api.routes, 'delete /me')
      .mockRejectedValueOnce(new FakeApiError(503, 'service_unavailable'));
    await expect(deleteAccount(diary, { shouldKeepDiary: true })).rejects.toThrow('having trouble');

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await phone.switchDiary())).toEqual(['Old oak']);
  });

  it('keeps a note that was written between two attempts', async () => {
    const diary = await phone.signIn();
    const { visitId } = await createTestVisit(diary, await createTestTree(diary));
    jest
      .spyOn(phone.api.routes, 'delete /me')
      .mockRejectedValueOnce(new FakeApiError(503, 'service_unavailable'));
    await expect(deleteAccount(diary, { shouldKeepDiary: true })).rejects.toThrow('having trouble');
    await updateVisit(diary, { visitId, values: { note: 'Bees' } });

    await deleteAccount(diary, { shouldKeepDiary: true });

    const guestVisits = await (await phone.switchDiary()).database.read.select().from(visits);
    expect(guestVisits.map(({ note }) => note)).toContain('Bees');
  });

  it('keeps a tree whose photo the guest diary has in another tree', async () => {
    const guest = await phone.openSessionDiary();
    await addTreeWithVisit(guest, 'Guest tree');
    const [{ sourceHash }] = await guest.database.read.select().from(photos);
    const diary = await phone.signIn('jo@example.com', false);
    await addTreeWithVisit(diary, 'Memorial');
    await diary.database.write((tx) => tx.update(photos).set({ sourceHash }));

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await phone.switchDiary())).toEqual(['Guest tree', 'Memorial']);
  });

  it('keeps the other photos when one file is missing', async () => {
    const diary = await phone.signIn();
    const { photoId } = await createTestVisit(diary, await createTestTree(diary));
    await diary.files.delete(`photos/${photoId}.jpg`);
    await addTreeWithVisit(diary, 'Intact');

    await deleteAccount(diary, { shouldKeepDiary: true });

    expect(await listIntactTrees(await phone.switchDiary())).toEqual(['Intact']);
  });
});
