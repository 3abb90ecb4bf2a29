import { act, renderRouter, screen } from 'expo-router/testing-library';

import type { Platform } from '@/lib/platform';
import { PlatformContext } from '@/lib/platform/hooks';
import { loadPreferences, type Preferences, updatePreferences } from '@/lib/preferences';
import { hideToast } from '@/shared/components';

/**
 * Launches the app's real routes at `url` on `platform`, after onboarding unless `preferences`
 * says otherwise. The diary opens asynchronously, so the first query is a `findBy…`.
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
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  // renderRouter turns on fake timers, under which a query times out before file I/O finishes.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  return screen;
}
