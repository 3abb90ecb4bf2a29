import { createTestDiary, createTestTree } from '@test/factories';
import { FakeApiError, installFakeApi, SIGN_IN_CODE } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sessionStore } from '@/features/session';

let api;
let guest;

beforeEach(async () => {
  api = installFakeApi();
  guest = await createTestDiary();
});

async function submitEmail(email = 'jo@example.com') {
  await renderApp(guest.platform, '/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(code = SIGN_IN_CODE) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

it('explains a malformed address beside the field', async () => {
  await submitEmail('jo@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('says why no code could be sent', async () => {
  api.routes['post /auth/code'] = () => Promise.reject(new FakeApiError(503, 'mail_unavailable'));

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send the email/);
});

it('explains a wrong code', async () => {
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

it('accepts an untidy address and a code pasted with a space', async () => {
  const { user } = api.createSession('jo@example.com', 'Jo');
  await submitEmail(' Jo@Example.com ');

  await enterCode('123 456');

  await waitFor(() => expect(sessionStore.getState().account?.id).toBe(user.id));
});

it('asks a new user for a name', async () => {
  await submitEmail();
  await enterCode();

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Jo Whitlock');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(sessionStore.getState().account?.displayName).toBe('Jo Whitlock'));
});

it("backs up the guest's trees when the user adds them", async () => {
  api.createSession('jo@example.com', 'Jo');
  const treeId = await createTestTree(guest);
  await submitEmail();
  await enterCode();

  fireEvent.press(await screen.findByRole('button', { name: 'Add to my account' }));

  await waitFor(() => expect(api.pushedChanges).toMatchObject([{ id: treeId }]), {
    timeout: 5_000,
  });
});
