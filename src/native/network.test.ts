import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ type: 'NONE', isConnected: false }, 'offline'],
  [{ type: 'WIFI', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true }, 'cellular'],
])('translates %j to %s', async (state, expectedStatus) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.getStatus()).toBe(expectedStatus);
});

it('reports only the events that change the status', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitState({ type: 'WIFI', isConnected: true });
  emitState({ type: 'WIFI', isConnected: true });
  emitState({ type: 'NONE', isConnected: false });

  expect(listener.mock.calls).toEqual([['wifi'], ['offline']]);
});
