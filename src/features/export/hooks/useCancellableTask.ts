import { useState } from 'react';

import type { Diary } from '@/lib/diary';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { useTaskAbort } from '@/shared/hooks/useTaskAbort';
import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';

import type { TaskOptions, TaskProgress } from '../types';
import { TaskCancelledError } from '../utils/errors';

export interface CancellableTask<Input, Result> {
  start: (input: Input) => void;
  cancel: () => void;
  isRunning: boolean;
  /** `null` until the task first reports. */
  progress: TaskProgress | null;
  result: Result | undefined;
  /** A cancellation is no error. */
  error: Error | null;
}

/** Runs one long task at a time, and cancels it when the screen closes. */
export function useCancellableTask<Input, Result>(
  runTask: (diary: Diary, input: Input, options: TaskOptions) => Promise<Result>,
): CancellableTask<Input, Result> {
  const { createSignal, abort } = useTaskAbort();
  const [progress, setProgress] = useState<TaskProgress | null>(null);

  const { mutate, isPending, data, error } = useDiaryMutation(async (diary, input: Input) => {
    const options = { signal: createSignal(), onProgress: setProgress };
    try {
      return await runTask(diary, input, options);
    } catch (cause) {
      const isExpected = cause instanceof UserFacingError || cause instanceof TaskCancelledError;
      if (!isExpected && !isDiskFullError(cause)) {
        diary.platform.crashReporter.reportError(cause);
      }
      throw cause;
    }
  });

  return {
    start(input) {
      setProgress(null);
      mutate(input);
    },
    cancel: abort,
    isRunning: isPending,
    progress,
    result: data,
    error: error instanceof TaskCancelledError ? null : error,
  };
}
