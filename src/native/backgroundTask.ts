import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask, CrashReporter } from '@/lib/platform';

const TASK_NAME = 'leafback.background';
/** A lower bound: the system decides when the task runs. */
const MIN_INTERVAL_MINUTES = 60;

export function createBackgroundTask(crashReporter: CrashReporter): BackgroundTask {
  return {
    register(runTask) {
      defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.reportError(error);
          return BackgroundTaskResult.Failed;
        }
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    },
  };
}
