import { getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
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
