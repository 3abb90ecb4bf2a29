import type { Unsubscribe } from './subscription';

export type NetworkStatus = 'offline' | 'cellular' | 'wifi';

export interface Network {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}
