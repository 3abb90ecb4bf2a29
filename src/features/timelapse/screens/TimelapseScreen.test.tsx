import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { writeRecords } from '@/lib/diary';
import { IDENTITY } from '@/shared/utils/similarity';

/** Opens the timelapse of a tree whose visits share a frame, except the first `unalignedCount`. */
async function openTimelapse(visitCount: number, unalignedCount = 0) {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const alignment = { ...IDENTITY, source: 'automatic', referenceFrameId: 'frame' } as const;
  for (let index = 0; index < visitCount; index++) {
    const takenAtLocal = `2026-0${index + 1}-15T10:00:00`;
    const { photoId } = await createTestVisit(diary, treeId, { takenAtLocal });
    await writeRecords(diary, (writer) =>
      writer.update('photo', photoId, {
        alignment: index < unalignedCount ? null : alignment,
        isAlignmentAttempted: true,
      }),
    );
  }
  await renderApp(diary.platform, `/tree/${treeId}/timelapse`);
  return diary.platform;
}

it('asks for more visits when the tree has two', async () => {
  await openTimelapse(2);

  expect(await screen.findByText('A timelapse needs 3 visits')).toBeOnTheScreen();
});

it('disables the button when fewer than three visits are chosen', async () => {
  await openTimelapse(3);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Feb 15, 2026' }));

  expect(screen.getByText('Choose at least 3 visits.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make timelapse' })).toBeDisabled();
});

it('flags a visit that is not lined up, and can leave it out', async () => {
  await openTimelapse(4, 1);
  await screen.findByRole('checkbox', { name: 'Jan 15, 2026, not lined up' });

  fireEvent.press(screen.getByRole('button', { name: 'Leave out' }));

  expect(screen.getByText('3 visits · 1.5 s')).toBeOnTheScreen();
});

it('shows why the video could not be made', async () => {
  const platform = await openTimelapse(3);
  platform.fileSystem.getFreeByteCount = async () => 0;

  fireEvent.press(await screen.findByRole('button', { name: 'Make timelapse' }));

  expect(await screen.findByText(/less than 200 MB/)).toBeOnTheScreen();
});

it('keeps the choices when the user goes back from the finished video', async () => {
  await openTimelapse(4);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Feb 15, 2026' }));
  fireEvent.press(screen.getByRole('button', { name: 'Make timelapse' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Make changes' }));

  expect(await screen.findByRole('checkbox', { name: 'Feb 15, 2026' })).not.toBeChecked();
});
