import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, useUnstableGlobalHref } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { type ReactNode, useEffect } from 'react';

import type { Platform } from '@/lib/platform';
import { PlatformContext } from '@/lib/platform/hooks';
import { loadPreferences, type Preferences, updatePreferences } from '@/lib/preferences';
import { hideToast } from '@/shared/components';

const routeContext = getMockContext('src/app');
// With an empty cache, compiling the routes would exceed the first test's timeout.
routeContext.keys().forEach((key) => routeContext(key));

/**
 * Launches the app's real routes at `url` on `platform`, after onboarding unless `preferences`
 * says otherwise. The diary opens asynchronously, so the first query is a `findBy…`.
 *
 * It does not use `renderRouter`, whose fake timers end a query before file I/O finishes.
 */
export async function renderApp(
  platform: Platform,
  url = '/',
  preferences: Partial<Preferences> = {},
) {
  hideToast();
  await loadPreferences(platform.preferenceStore);
  await updatePreferences(platform.preferenceStore, {
    hasCompletedOnboarding: true,
    ...preferences,
  });

  const location = { href: url };
  function LocationRecorder({ children }: { children?: ReactNode }) {
    const href = useUnstableGlobalHref();
    useEffect(() => {
      location.href = href;
    }, [href]);
    return children;
  }

  render(
    <PlatformContext value={platform}>
      <ExpoRoot context={routeContext} location={url} wrapper={LocationRecorder} />
    </PlatformContext>,
  );
  // The session and preferences load in microtasks.
  await act(async () => {});
  // The `toHavePathname` and `toHavePathnameWithParams` matchers call these.
  return Object.assign(screen, {
    getPathname: () => location.href.split('?')[0],
    getPathnameWithParams: () => location.href,
  });
}
