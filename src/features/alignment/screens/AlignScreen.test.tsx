import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { selectRows, trees, visits } from '@/lib/db';
import { writeRecords } from '@/lib/diary';
import { IDENTITY } from '@/shared/utils/similarity';

async function createTree() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const first = await createTestVisit(diary, treeId, { takenAtLocal: '2026-01-15T10:00:00' });
  const second = await createTestVisit(diary, treeId, { takenAtLocal: '2026-07-15T10:00:00' });
  return {
    diary,
    first,
    second,
    openScreen: () => renderApp(diary.platform, `/visit/${second.visitId}/align`),
    readAlignment: async () =>
      (await selectRows(diary.database.read, 'photo', [second.photoId]))[0].alignment,
  };
}

it("saves the nudges as a manual alignment in the reference's frame", async () => {
  const { first, openScreen, readAlignment } = await createTree();
  await openScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Turn clockwise' }));
  fireEvent.press(screen.getByRole('button', { name: 'Move right' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(await readAlignment()).toEqual({
    scale: 1,
    rotationDeg: 0.5,
    translateX: 0.005,
    translateY: 0,
    source: 'manual',
    referenceFrameId: first.photoId,
  });
});

it('removes a manual alignment on Reset', async () => {
  const { diary, first, second, openScreen, readAlignment } = await createTree();
  const alignment = { ...IDENTITY, source: 'manual', referenceFrameId: first.photoId } as const;
  await writeRecords(diary, (writer) => writer.update('photo', second.photoId, { alignment }));
  await openScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Reset' }));

  await screen.findByText('This photo will line up automatically again.');
  expect(await readAlignment()).toBeNull();
});

it("does not let a keeper adjust someone else's photo", async () => {
  const { diary, openScreen } = await createTree();
  await diary.database.write(async (tx) => {
    await tx.update(trees).set({ ownerId: 'owner' });
    await tx.update(visits).set({ authorId: 'owner' });
  });

  await openScreen();

  expect(await screen.findByText('This is someone else’s photo')).toBeOnTheScreen();
});
