import { router } from 'expo-router';
import { useState } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { showErrorToast, showToast } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { useTaskAbort } from '@/shared/hooks/useTaskAbort';

import { createImportDraft } from '../services/createImportDraft';
import { listExistingTrees } from '../services/existingTrees';
import { importGroups, type ImportResult } from '../services/importGroups';
import { scanPhotos } from '../services/scanPhotos';
import type { ExistingTree, ImportGroup, ImportSource, SkippedPhotos, TaskOptions } from '../types';
import { listIncludedPhotos } from '../utils/editGroups';
import { createGroup, groupPhotosByPlace } from '../utils/groupPhotosByPlace';
import { usePickedFileCleanup } from './usePickedFileCleanup';

/** A draft is saved all at once, so a larger group takes the review, which commits as it goes. */
const MAX_DRAFT_PHOTOS = 100;

export interface ImportProgress {
  task: 'reading' | 'preparing' | 'saving';
  sources: ImportSource[];
  doneCount: number;
}

export interface ImportOutcome extends ImportResult, SkippedPhotos {
  /** The photos that were not tried, because the import stopped early. */
  remainingCount: number;
  /** Set if the photos wait in a draft for the Add Tree form. */
  draftId: string | null;
}

type ImportStep =
  | { name: 'library' }
  | { name: 'progress'; progress: ImportProgress }
  | { name: 'review'; groups: ImportGroup[]; skipped: SkippedPhotos }
  | { name: 'result'; outcome: ImportOutcome };

export interface ImportFlow {
  step: ImportStep;
  start: (sources: ImportSource[]) => void;
  save: (groups: ImportGroup[], skipped: SkippedPhotos) => void;
  stop: () => void;
  showLibrary: () => void;
}

const EMPTY_OUTCOME = { addedCount: 0, treeIds: [], error: null, remainingCount: 0, draftId: null };

function isDraftSized([group, ...otherGroups]: ImportGroup[]): boolean {
  return (
    otherGroups.length === 0 && group?.tree === null && group.photos.length <= MAX_DRAFT_PHOTOS
  );
}

/** Steps through an import. With `targetTree`, every photo goes to that tree without a review. */
export function useImportFlow(targetTree: ExistingTree | null): ImportFlow {
  const diary = useDiary();
  const [step, setStep] = useState<ImportStep>({ name: 'library' });
  const { createSignal, abort } = useTaskAbort();
  const setCurrentSources = usePickedFileCleanup();

  function showLibrary(): void {
    setStep({ name: 'library' });
  }

  function showResult(outcome: Partial<ImportOutcome> & SkippedPhotos): void {
    setStep({ name: 'result', outcome: { ...EMPTY_OUTCOME, ...outcome } });
  }

  function showFailure(error: unknown): void {
    showErrorToast(error);
    showLibrary();
  }

  function beginTask(task: ImportProgress['task'], sources: ImportSource[]): Required<TaskOptions> {
    const signal = createSignal();
    function onProgress(doneCount: number): void {
      if (!signal.aborted) {
        setStep({ name: 'progress', progress: { task, sources, doneCount } });
      }
    }
    onProgress(0);
    return { signal, onProgress };
  }

  async function saveGroups(groups: ImportGroup[], skipped: SkippedPhotos): Promise<void> {
    const photos = listIncludedPhotos(groups);
    const result = await importGroups(diary, groups, beginTask('saving', photos));
    const remainingCount = photos.length - result.addedCount - result.failures.length;
    const failures = [...skipped.failures, ...result.failures];
    if (targetTree !== null && remainingCount + failures.length + skipped.duplicateCount === 0) {
      showToast(importStrings.result.title(result.addedCount));
      router.dismissTo(`/tree/${targetTree.id}`);
      return;
    }
    showResult({ ...skipped, ...result, failures, remainingCount });
  }

  async function openDraft(photos: ImportSource[], skipped: SkippedPhotos): Promise<void> {
    const options = beginTask('preparing', photos);
    const { draftId, failures: storeFailures } = await createImportDraft(diary, photos, options);
    const failures = [...skipped.failures, ...storeFailures];
    if (draftId === null && options.signal.aborted) {
      return;
    }
    if (draftId !== null && failures.length + skipped.duplicateCount === 0) {
      router.replace(`/add/details?draftId=${draftId}`);
    } else {
      showResult({
        ...skipped,
        failures,
        draftId,
        addedCount: photos.length - storeFailures.length,
      });
    }
  }

  async function readSources(sources: ImportSource[]): Promise<void> {
    setCurrentSources(sources);
    const scan = await scanPhotos(diary, sources, beginTask('reading', sources));
    if (scan === null) {
      return;
    }
    const { photos, ...skipped } = scan;
    if (photos.length === 0) {
      return showResult(skipped);
    }
    if (targetTree !== null) {
      return saveGroups([createGroup(targetTree.id, photos, targetTree)], skipped);
    }
    const groups = groupPhotosByPlace(photos, await listExistingTrees(diary));
    return isDraftSized(groups)
      ? openDraft(photos, skipped)
      : setStep({ name: 'review', groups, skipped });
  }

  function stop(): void {
    abort();
    // A read can wait on a cloud download, so only saving is awaited, for its result.
    if (step.name === 'progress' && step.progress.task !== 'saving') {
      showLibrary();
    }
  }

  return {
    step,
    start: (sources) => void readSources(sources).catch(showFailure),
    save: (groups, skipped) => void saveGroups(groups, skipped).catch(showFailure),
    stop,
    showLibrary,
  };
}
