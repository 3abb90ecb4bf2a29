import { createSignedInDiary } from '@test/createSignedInDiary';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeApiError, installFakeApi } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { buildStory, buildStoryVisit, MAYA, STORY_ID } from '@test/storyFactories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const STORY_PATH = `/s/${STORY_ID}`;
const STORY_ROUTE = `get /stories/${STORY_ID}`;

let api;
let platform;

beforeEach(async () => {
  api = installFakeApi();
  ({ platform } = await createSignedInDiary(api));
  api.routes[STORY_ROUTE] = () => buildStory();
});

function stubRoute(route) {
  api.routes[route] = jest.fn();
  return api.routes[route];
}

it('shows a guest the memorial, the credits and the approximate area', async () => {
  const memorial = { personName: 'Ada Reed', bornDate: null, diedDate: null, dedication: '' };
  api.routes[STORY_ROUTE] = () => buildStory({ memorial });

  await renderApp(createFakePlatform(), STORY_PATH, { units: 'metric' });

  expect(await screen.findByText('Ada Reed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Maya, Owner · 1 visit' })).toBeOnTheScreen();
  expect(screen.getByText(/radius of 1.5 km/)).toBeOnTheScreen();
});

it('names the place of an exact story', async () => {
  const location = { lat: 51.50736, lng: -0.12776, radiusMeters: null, placeName: '12 Elm Road' };
  api.routes[STORY_ROUTE] = () => buildStory({ location });

  await renderApp(platform, STORY_PATH);

  expect(await screen.findByText(/12 Elm Road/)).toBeOnTheScreen();
});

it('loads the next page of visits', async () => {
  api.routes[STORY_ROUTE] = () => buildStory({ nextCursor: 'page-2' });
  api.routes[`${STORY_ROUTE}/visits`] = ({ query }) => ({
    visits: [buildStoryVisit({ note: `From ${query.cursor}` })],
    nextCursor: null,
  });

  await renderApp(platform, STORY_PATH);

  expect(await screen.findByText('From page-2')).toBeOnTheScreen();
});

it('compares the latest visit with the first, although that is on a later page', async () => {
  const oldestVisit = buildStoryVisit({ takenAtLocal: '2023-06-06T10:00:00' });
  api.routes[STORY_ROUTE] = () => buildStory({ oldestVisit });

  await renderApp(platform, `${STORY_PATH}/compare`);

  expect(await screen.findByRole('heading', { name: /^3 years/ })).toBeOnTheScreen();
});

it('counts a like made offline, and sends it on reconnecting', async () => {
  const like = stubRoute(`put /stories/${STORY_ID}/like`);
  await renderApp(platform, STORY_PATH);
  await screen.findByRole('button', { name: 'Like, 2 likes' });
  await act(async () => platform.network.setStatus('offline'));

  await pressButton('Like, 2 likes');

  expect(await screen.findByRole('button', { name: 'Liked, 3 likes' })).toBeOnTheScreen();
  expect(like).not.toHaveBeenCalled();
  await act(async () => platform.network.setStatus('wifi'));
  await waitFor(() => expect(like).toHaveBeenCalledTimes(1));
});

it('follows a person from the credits', async () => {
  const follow = stubRoute(`put /people/${MAYA.id}/follow`);
  await renderApp(platform, STORY_PATH);

  await pressButton('Follow Maya');

  await screen.findByRole('button', { name: 'Following Maya' });
  await waitFor(() => expect(follow).toHaveBeenCalledTimes(1));
});

it('asks a guest to sign in before following', async () => {
  await renderApp(createFakePlatform(), STORY_PATH);

  await pressButton('Follow tree');
  await pressButton('Sign in');

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

it('says that an unknown story is not found', async () => {
  await renderApp(platform, '/s/unknown');

  expect(await screen.findByText('Story not found')).toBeOnTheScreen();
});

it('loads the story once the connection is back', async () => {
  api.routes[STORY_ROUTE] = () => Promise.reject(new FakeApiError(500, 'internal_error'));
  platform.network.setStatus('offline');
  await renderApp(platform, STORY_PATH);
  await screen.findByText('You’re offline');

  api.routes[STORY_ROUTE] = () => buildStory();
  await act(async () => platform.network.setStatus('wifi'));

  expect(await screen.findByRole('heading', { name: 'Nan’s oak' })).toBeOnTheScreen();
});

it('reports the story with a reason and a note', async () => {
  const report = stubRoute('post /reports');
  await renderApp(platform, STORY_PATH);
  await pressButton('Tree options');
  await pressButton('Report this story');

  fireEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));
  await fillField('Details (optional)', 'It sells seeds');
  await pressButton('Send report');

  await screen.findByText(/Your report has been sent/);
  expect(report.mock.calls[0][0].body).toEqual({
    targetType: 'story',
    targetId: STORY_ID,
    reason: 'spam',
    note: 'It sells seeds',
  });
});

it('requires a reason for a report', async () => {
  await renderApp(platform, STORY_PATH);
  await pressButton('Tree options');
  await pressButton('Report this story');

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('hides the story after its owner is blocked', async () => {
  api.routes[`put /people/${MAYA.id}/block`] = () => void delete api.routes[STORY_ROUTE];
  await renderApp(platform, STORY_PATH);
  await pressButton('Tree options');
  await pressButton('Block Maya');

  await pressButton('Block');

  expect(await screen.findByText('Story not found')).toBeOnTheScreen();
});

it('offers a way back while the story loads', async () => {
  api.routes[STORY_ROUTE] = () => new Promise(() => {});

  await renderApp(platform, STORY_PATH);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
