import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { FakeApiError } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { CREATED_INVITE, createSharedTreeDiary } from '@test/sharedTreeFactories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

function refuseRequest() {
  throw new FakeApiError(503, 'service_unavailable');
}

async function openWithLink() {
  const context = await createSharedTreeDiary('owner');
  context.api.routes['post /invites'] = () => CREATED_INVITE;
  await renderApp(context.diary.platform, `/tree/${context.treeId}/invite`);
  await pressButton('Create invite link');
  await screen.findByText('Expires January 24');
  return context;
}

it('leads a guest to sign in', async () => {
  const diary = await createTestDiary();
  await renderApp(diary.platform, `/tree/${await createTestTree(diary)}`);
  await pressButton('Invite');

  await pressButton('Sign in to invite');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

describe('for the owner', () => {
  it('shares a new link', async () => {
    const { diary } = await openWithLink();

    await pressButton('Share link');

    await waitFor(() =>
      expect(diary.platform.shareSheet.sharedLinks).toEqual([CREATED_INVITE.url]),
    );
  });

  it('stops offering a revoked link', async () => {
    const { api } = await openWithLink();
    api.routes['delete /invites'] = () => null;

    await pressButton('Revoke');
    await pressButton('Revoke link');

    expect(await screen.findByRole('button', { name: 'Create invite link' })).toBeOnTheScreen();
  });

  it('keeps showing a link that the server failed to revoke', async () => {
    const { api } = await openWithLink();
    api.routes['delete /invites'] = refuseRequest;

    await pressButton('Revoke');
    await pressButton('Revoke link');

    expect(await screen.findByText(/Leafback is having trouble/)).toBeOnTheScreen();
    expect(
      screen.getByText('Expires January 24', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('cannot create a link offline', async () => {
    const { diary, treeId } = await createSharedTreeDiary('owner');
    diary.platform.network.setStatus('offline');

    await renderApp(diary.platform, `/tree/${treeId}/invite`);

    await screen.findByText(/You’re offline/);
    expect(screen.getByRole('button', { name: 'Create invite link' })).toBeDisabled();
  });

  it('removes a keeper', async () => {
    const { api, diary, treeId } = await createSharedTreeDiary('owner');
    const removal = { entity: 'membership', id: `${treeId}:maya`, reason: 'access_lost' };
    api.routes[`delete /trees/${treeId}/members/maya`] = () =>
      void api.pullQueue.push({ removals: [removal] });
    await renderApp(diary.platform, `/tree/${treeId}/invite`);

    await pressButton(/Maya/);
    await pressButton('Remove from tree');
    await pressButton('Remove');

    expect(await screen.findByText('1 person')).toBeOnTheScreen();
  });
});

describe('for a keeper', () => {
  it('opens from the Tree Page, which has no Invite action', async () => {
    const { diary, treeId } = await createSharedTreeDiary('keeper');
    await renderApp(diary.platform, `/tree/${treeId}`);
    await screen.findByRole('button', { name: 'Compare' });
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();

    await pressButton(/Kept by you and Maya/);

    expect(await screen.findByText(/Maya looks after the tree’s name/)).toBeOnTheScreen();
  });

  it('applies the opt-out offline, and sends it once online', async () => {
    const { api, diary, treeId } = await createSharedTreeDiary('keeper');
    const bodies = [];
    api.routes[`put /trees/${treeId}/membership`] = ({ body }) => void bodies.push(body);
    diary.platform.network.setStatus('offline');
    await renderApp(diary.platform, `/tree/${treeId}/invite`);

    fireEvent(await screen.findByLabelText('Hide my visits from the public'), 'valueChange', true);
    await screen.findByText(/Saved on this phone/);
    act(() => diary.platform.network.setStatus('wifi'));

    await waitFor(() => expect(bodies).toEqual([{ isHiddenFromPublic: true }]));
  });

  it('warns before leaving with a photo that is not backed up', async () => {
    const { diary, treeId } = await createSharedTreeDiary('keeper');
    await createTestVisit(diary, treeId);
    diary.platform.network.setStatus('cellular');
    await renderApp(diary.platform, `/tree/${treeId}/invite`, { isBackupWifiOnly: true });

    await pressButton('Leave tree');

    expect(await screen.findByText(/1 photo of yours isn’t backed up/)).toBeOnTheScreen();
  });

  it('returns to the Tree List after leaving', async () => {
    const { api, diary, treeId } = await createSharedTreeDiary('keeper');
    api.routes[`delete /trees/${treeId}/members/${diary.userId}`] = () =>
      void api.pullQueue.push({
        removals: [{ entity: 'tree', id: treeId, reason: 'access_lost' }],
      });
    await renderApp(diary.platform, `/tree/${treeId}/invite`);

    await pressButton('Leave tree');
    await pressButton('Leave');

    expect(await screen.findByText('No trees yet')).toBeOnTheScreen();
  });
});
