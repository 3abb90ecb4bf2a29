import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeApiError } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createSharedTreeDiary } from '@test/sharedTreeFactories';
import { act, fireEvent, screen } from '@testing-library/react-native';

let api;
let diary;
let preview;

function refuseInvite() {
  throw new FakeApiError(410, 'invite_invalid');
}

beforeEach(async () => {
  const context = await createSharedTreeDiary('keeper');
  ({ api, diary } = context);
  preview = {
    treeId: context.treeId,
    name: 'Old oak',
    species: null,
    isMemorial: false,
    isPublic: true,
    owner: { id: 'maya', displayName: 'Maya', avatarUrl: null },
    coverUrl: null,
    expiresAt: '2027-01-24T12:00:00.000Z',
    isMember: false,
  };
  api.routes['get /invites/token-1'] = () => preview;
});

it('joins with the opt-out, and opens the tree', async () => {
  const bodies = [];
  api.routes['post /invites/token-1/accept'] = ({ body }) => {
    bodies.push(body);
    return { treeId: preview.treeId, wasAlreadyMember: false };
  };
  await renderApp(diary.platform, '/join/token-1');

  fireEvent(await screen.findByLabelText('Hide my visits from the public'), 'valueChange', true);
  await pressButton('Join this tree');

  await screen.findByText('Kept by you and Maya');
  expect(bodies).toEqual([{ isHiddenFromPublic: true }]);
});

it('leads a guest to sign in', async () => {
  await renderApp(createFakePlatform(), '/join/token-1');

  await pressButton('Sign in to join');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('still shows the preview when the session has expired', async () => {
  let requestCount = 0;
  api.routes['get /invites/token-1'] = () => {
    requestCount += 1;
    if (requestCount === 1) {
      throw new FakeApiError(401, 'unauthorized');
    }
    return preview;
  };

  await renderApp(diary.platform, '/join/token-1');

  expect(await screen.findByRole('button', { name: 'Sign in to join' })).toBeOnTheScreen();
});

it('opens the tree for someone who is already a member', async () => {
  preview.isMember = true;
  await renderApp(diary.platform, '/join/token-1');

  await pressButton('Open tree');

  expect(await screen.findByText('Kept by you and Maya')).toBeOnTheScreen();
});

it('says that an expired or revoked invite is no longer valid', async () => {
  api.routes['get /invites/token-1'] = refuseInvite;

  await renderApp(diary.platform, '/join/token-1');

  expect(await screen.findByText('This invite is no longer valid.')).toBeOnTheScreen();
});

it('says so too when the invite is revoked after the preview has loaded', async () => {
  api.routes['post /invites/token-1/accept'] = refuseInvite;
  await renderApp(diary.platform, '/join/token-1');

  await pressButton('Join this tree');

  expect(await screen.findByText('This invite is no longer valid.')).toBeOnTheScreen();
});

it('names the limit when the tree is full', async () => {
  api.routes['post /invites/token-1/accept'] = () => {
    throw new FakeApiError(409, 'member_limit_reached');
  };
  await renderApp(diary.platform, '/join/token-1');

  await pressButton('Join this tree');

  expect(await screen.findByText(/already has 100 people/)).toBeOnTheScreen();
});

it('loads the preview when the connection returns', async () => {
  api.routes['get /invites/token-1'] = () => {
    throw new FakeApiError(503, 'service_unavailable');
  };
  diary.platform.network.setStatus('offline');
  await renderApp(diary.platform, '/join/token-1');
  await screen.findByText('You’re offline');

  api.routes['get /invites/token-1'] = () => preview;
  act(() => diary.platform.network.setStatus('wifi'));

  expect(await screen.findByText('Maya invites you to keep')).toBeOnTheScreen();
});
