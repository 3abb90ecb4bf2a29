import { type RefObject, useRef } from 'react';

import type { Capture } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import type { CameraHandle } from '@/lib/platform';

import { type Shot, storeShot } from '../services/captureDraft';

export interface CaptureState {
  cameraRef: RefObject<CameraHandle | null>;
  isBusy: boolean;
  error: Error | null;
  takePhoto: (capture: Capture) => void;
  /** Stores the last photo again. `null` unless it was taken but could not be stored. */
  retry: (() => void) | null;
}

/** Takes a photo into a draft of `treeId`, or of a new tree, then waits for `onDraftCreated`. */
export function useCapture(
  treeId: string | null,
  onDraftCreated: (draftId: string) => unknown,
): CaptureState {
  const cameraRef = useRef<CameraHandle>(null);

  const store = useDiaryMutation(async (diary, shot: Shot) => {
    await onDraftCreated(await storeShot(diary, treeId, shot));
  });
  const shutter = useDiaryMutation(async (_, capture: Capture) => {
    if (cameraRef.current === null) {
      throw new Error('takePhoto was called without a mounted CameraView');
    }
    store.mutate({ uri: await cameraRef.current.takePhoto(), capture });
  });

  return {
    cameraRef,
    isBusy: shutter.isPending || store.isPending,
    error: shutter.error ?? store.error,
    takePhoto: shutter.mutate,
    retry: store.isError ? () => store.mutate(store.variables) : null,
  };
}
