import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDiary } from '@/lib/diary/hooks';
import { usePermission } from '@/lib/platform/hooks';
import { throttleCalls } from '@/shared/utils/throttleCalls';

import { rebuildSchedule } from '../services/rebuildSchedule';

/** An import or a sync commits many times a second. */
const REBUILD_INTERVAL_MS = 1_000;

/** Keeps the device's alerts in step with the open diary. */
export function useReminderSchedule(): void {
  const diary = useDiary();
  const permissionStatus = usePermission('notifications').status;

  useEffect(() => {
    if (permissionStatus === undefined) {
      return undefined;
    }
    function startRebuild(): void {
      rebuildSchedule(diary).catch(diary.platform.crashReporter.reportError);
    }
    const throttledRebuild = throttleCalls(startRebuild, REBUILD_INTERVAL_MS);
    throttledRebuild.call();
    const unsubscribe = diary.database.subscribe(throttledRebuild.call);
    // Timers stop when the app leaves, and the time zone may have changed when it returns.
    const appStateSubscription = AppState.addEventListener('change', startRebuild);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      throttledRebuild.cancel();
    };
  }, [diary, permissionStatus]);
}
