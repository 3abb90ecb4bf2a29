import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Platform } from '@/lib/platform';
import { PlatformContext } from '@/lib/platform/hooks';

const routeContext = require.context('../app');

export interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <ExpoRoot context={routeContext} />
    </PlatformContext>
  );
}
