import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { writeRecords } from '@/lib/diary';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';

const DAYS = ['2025-01-16', '2025-03-10', '2025-05-02', '2025-07-27'];

async function createTreeWithVisits(days = DAYS) {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const visits = [];
  for (const day of days) {
    visits.push(await createTestVisit(diary, treeId, { takenAtLocal: `${day}T10:00:00` }));
  }
  return { diary, treeId, visits };
}

async function openCompare({ diary, treeId }) {
  await renderApp(diary.platform, `/tree/${treeId}/compare`);
  fireEvent(await screen.findByTestId('photo-stage'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

function pressVisit(date: string) {
  fireEvent.press(screen.getByRole('button', { name: `Visit on ${date}` }));
}

function expectDivider(text: string) {
  return waitFor(() => expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text }));
}

it('starts with the first and the last visit, and shows both dates', async () => {
  await openCompare(await createTreeWithVisits());

  expect(screen.getByText('Jan 16, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Jul 27, 2025')).toBeOnTheScreen();
  expect(screen.getByText('6 months apart')).toBeOnTheScreen();
});

it('compares any two visits', async () => {
  await openCompare(await createTreeWithVisits());

  pressVisit('Mar 10, 2025');
  fireEvent.press(screen.getByRole('radio', { name: 'Now' }));
  pressVisit('May 2, 2025');

  await expectDivider('50% Mar 10, 2025, 50% May 2, 2025');
});

it('keeps the earlier visit on the left when a choice passes the other one', async () => {
  await openCompare(await createTreeWithVisits());
  pressVisit('May 2, 2025');

  fireEvent.press(screen.getByRole('radio', { name: 'Now' }));
  pressVisit('Mar 10, 2025');

  await expectDivider('50% Mar 10, 2025, 50% May 2, 2025');
});

it('moves the divider with a drag, and stops it at the edge', async () => {
  await openCompare(await createTreeWithVisits());

  await act(async () =>
    fireGestureHandler(getByGestureTestId('wipe-pan'), [
      { x: 200 },
      { x: 300 },
      { x: 450 },
      { x: 450 },
    ]),
  );

  await expectDivider('100% Jan 16, 2025, 0% Jul 27, 2025');
});

it('moves the divider with a screen reader action', async () => {
  await openCompare(await createTreeWithVisits());

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await expectDivider('40% Jan 16, 2025, 60% Jul 27, 2025');
});

it('says "Lined up" once both photos share a frame', async () => {
  const tree = await createTreeWithVisits(DAYS.slice(0, 2));
  const [first, second] = tree.visits;
  await openCompare(tree);
  await screen.findByText('Not lined up');

  const transform = { scale: 1, rotationDeg: 2, translateX: 0.05, translateY: 0 };
  await act(() =>
    writeRecords(tree.diary, (writer) =>
      writer.update('photo', second.photoId, {
        alignment: { ...transform, source: 'manual', referenceFrameId: first.photoId },
      }),
    ),
  );

  expect(await screen.findByText('Lined up')).toBeOnTheScreen();
});

it('hands the chosen visits to then-and-now', async () => {
  await openCompare(await createTreeWithVisits());
  pressVisit('May 2, 2025');

  fireEvent.press(screen.getByRole('button', { name: 'Share then & now' }));

  await screen.findByRole('button', { name: 'Share image' });
  expect(screen.getByRole('button', { name: 'Then: May 2, 2025' })).toBeOnTheScreen();
});

it('asks for a second visit when the tree has one', async () => {
  const { diary, treeId } = await createTreeWithVisits(DAYS.slice(0, 1));

  await renderApp(diary.platform, `/tree/${treeId}/compare`);

  expect(await screen.findByText('It takes two visits')).toBeOnTheScreen();
});
