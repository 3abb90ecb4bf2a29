import { createSignedInDiary } from '@test/createSignedInDiary';
import { FakeApiError, installFakeApi } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiStrings } from '@/shared/constants/strings/api';

async function openAccount(treeName: string | null) {
  const api = installFakeApi();
  const endedAt = '2027-01-05T12:00:00.000Z';
  const membership = { treeId: 'oak', treeName, endedAt, visitCount: 3, isHiddenFromPublic: false };
  api.routes['get /me/former-memberships'] = () => ({ memberships: [membership] });
  api.routes['put /trees/oak/membership'] = ({ body }) => void Object.assign(membership, body);
  const diary = await createSignedInDiary(api);
  await renderApp(diary.platform, '/settings/account');
  return { api, membership };
}

function findSwitch(name: RegExp) {
  return screen.findByRole('switch', { name });
}

it("hides a former keeper's visits from the public", async () => {
  const { membership } = await openAccount('Old oak');

  fireEvent(await findSwitch(/Hide my visits to “Old oak”/), 'valueChange', true);

  await waitFor(() => expect(membership.isHiddenFromPublic).toBe(true));
});

it('offers the choice for a private tree, without its name', async () => {
  await openAccount(null);

  expect(await findSwitch(/Hide my visits to a private tree/)).not.toBeChecked();
});

it('shows the earlier choice when the change fails', async () => {
  const { api } = await openAccount('Old oak');
  api.routes['put /trees/oak/membership'] = () => {
    throw new FakeApiError(503, 'service_unavailable');
  };

  fireEvent(await findSwitch(/Old oak/), 'valueChange', true);

  await screen.findByText(apiStrings.serverFailure);
  await waitFor(() => expect(screen.getByRole('switch', { name: /Old oak/ })).not.toBeChecked());
});
