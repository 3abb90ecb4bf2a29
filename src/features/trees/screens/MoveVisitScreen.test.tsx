import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

it('shows the visit on the page of the chosen tree', async () => {
  const diary = await createTestDiary();
  const { visitId } = await createTestVisit(diary, await createTestTree(diary), { note: 'Frost' });
  await createTestTree(diary, { name: 'Yew' });
  await renderApp(diary.platform, `/visit/${visitId}/move`);

  await pressButton(/^Yew/);

  await screen.findByRole('heading', { name: 'Yew' });
  expect(await screen.findByText('Frost')).toBeOnTheScreen();
});

it('explains that there is no other tree', async () => {
  const diary = await createTestDiary();
  const { visitId } = await createTestVisit(diary, await createTestTree(diary));

  await renderApp(diary.platform, `/visit/${visitId}/move`);

  expect(await screen.findByText('No other tree yet')).toBeOnTheScreen();
});
