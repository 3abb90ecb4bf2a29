import { useState } from 'react';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { showToast } from '@/shared/components';
import { timelapseStrings } from '@/shared/constants/strings/timelapse';
import { useTaskAbort } from '@/shared/hooks/useTaskAbort';

import type { TimelapseOptions } from '../schema';
import {
  createTimelapse,
  type Timelapse,
  type TimelapseProgress,
} from '../services/createTimelapse';

export interface TimelapseJob {
  /** `null` unless the job is running. */
  progress: TimelapseProgress | null;
  video: Timelapse | null;
  error: Error | null;
  start: (options: TimelapseOptions) => void;
  cancel: () => void;
  reset: () => void;
}

/** Leaving the screen cancels the job. */
export function useTimelapseJob(treeId: string): TimelapseJob {
  const { createSignal, abort } = useTaskAbort();
  const [progress, setProgress] = useState<TimelapseProgress | null>(null);
  const mutation = useDiaryMutation(createTimelapse);

  function start(options: TimelapseOptions): void {
    setProgress({ stage: 'encoding', doneCount: 0, totalCount: options.visitIds.length });
    mutation.mutate(
      { treeId, options, signal: createSignal(), onProgress: setProgress },
      { onSuccess: (video) => video === null && showToast(timelapseStrings.cancelled) },
    );
  }

  return {
    progress: mutation.isPending ? progress : null,
    video: mutation.data ?? null,
    error: mutation.error,
    start,
    cancel: abort,
    reset: mutation.reset,
  };
}
