import { createTestTree } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createSharedTreeDiary } from '@test/sharedTreeFactories';
import { screen, waitFor } from '@testing-library/react-native';

it('hands a tree over from its delete confirmation', async () => {
  const { api, diary, treeId } = await createSharedTreeDiary('owner');
  const bodies = [];
  api.routes[`put /trees/${treeId}/owner`] = ({ body }) => void bodies.push(body);
  await renderApp(diary.platform, `/tree/${treeId}`);
  await pressButton('Tree options');
  await pressButton('Delete tree');

  await pressButton('Hand it to a keeper instead');
  await pressButton(/No visits yet/);
  await pressButton('Hand over');

  await screen.findByText('Maya now owns this tree');
  expect(bodies).toEqual([{ userId: 'maya' }]);
});

it('offers only trees with keepers before the account is deleted', async () => {
  const { diary, treeId } = await createSharedTreeDiary('owner');
  await createTestTree(diary, { name: 'Unshared elm' });
  const app = await renderApp(diary.platform, '/settings/delete-account');
  await screen.findByText('1 keeper would lose it');
  expect(screen.queryByText('Unshared elm')).toBeNull();

  await pressButton(/Old oak/);

  await waitFor(() => expect(app).toHavePathname(`/tree/${treeId}/hand-over`));
});

it('names the owner to a keeper', async () => {
  const { diary, treeId } = await createSharedTreeDiary('keeper');

  await renderApp(diary.platform, `/tree/${treeId}/hand-over`);

  expect(await screen.findByText('Maya owns this tree')).toBeOnTheScreen();
});
