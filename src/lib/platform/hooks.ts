import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useAppReturn } from '@/shared/hooks/useAppReturn';

import type { DevicePosition } from './location';
import type { NetworkStatus } from './network';
import type { PermissionKind, PermissionStatus } from './permissions';
import type { Platform } from './platform';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}

export interface PermissionState {
  /** `undefined` while it loads. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Reads the status again when the user returns to the app, for example from the settings. */
export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions } = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = ['permission', kind];
  const { data, refetch } = useQuery({ queryKey, queryFn: () => permissions.getStatus(kind) });

  useAppReturn(refetch);

  async function request(): Promise<PermissionStatus> {
    const status = await permissions.request(kind);
    queryClient.setQueryData(queryKey, status);
    return status;
  }

  return { status: data, request, openSettings: () => permissions.openSettings() };
}

export function useNetworkStatus(): NetworkStatus {
  const { network } = usePlatform();
  const [status, setStatus] = useState<NetworkStatus>('wifi');

  useEffect(() => {
    void network.getStatus().then(setStatus);
    return network.subscribe(setStatus);
  }, [network]);

  return status;
}

export function useIsOffline(): boolean {
  return useNetworkStatus() === 'offline';
}

/** Returns `null` without permission, without a fix, and while `isEnabled` is false. */
export function useDevicePosition(isEnabled: boolean): DevicePosition | null {
  const { location } = usePlatform();
  const isActive = usePermission('location').status === 'granted' && isEnabled;
  const [position, setPosition] = useState<DevicePosition | null>(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const unsubscribe = location.subscribe(setPosition);
    return () => {
      unsubscribe();
      setPosition(null);
    };
  }, [isActive, location]);

  return position;
}
