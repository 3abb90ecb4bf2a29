import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { usePlatform } from '@/lib/platform/hooks';

/** Opens the route of a tapped alert. Call it once the navigator is mounted. */
export function useReminderTaps(): void {
  const { notifier } = usePlatform();
  useEffect(() => notifier.subscribeToTaps((path) => router.navigate(path as Href)), [notifier]);
}
