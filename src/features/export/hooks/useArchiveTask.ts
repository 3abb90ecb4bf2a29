import type { Diary } from '@/lib/diary';

import { createArchive, type CreatedArchive } from '../services/createArchive';
import { restoreArchive } from '../services/restoreArchive';
import type { RecordCounts, TaskOptions } from '../types';
import { type CancellableTask, useCancellableTask } from './useCancellableTask';

type ArchiveRequest = { action: 'save'; canSkipMissing?: boolean } | { action: 'restore' };

/** `null` if the user chose no file. */
type ArchiveResult =
  ({ action: 'save' } & CreatedArchive) | ({ action: 'restore' } & RecordCounts) | null;

/** Some document providers report a ZIP file under one of the other two types. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function restorePickedArchive(diary: Diary, options: TaskOptions): Promise<ArchiveResult> {
  const pickedFile = await diary.platform.documentPicker.pickDocument(ZIP_MIME_TYPES);
  if (pickedFile === null) {
    return null;
  }
  try {
    return { action: 'restore', ...(await restoreArchive(diary, pickedFile.uri, options)) };
  } finally {
    await diary.platform.fileSystem.deleteTemporaryFile(pickedFile.uri);
  }
}

async function runArchiveRequest(
  diary: Diary,
  request: ArchiveRequest,
  options: TaskOptions,
): Promise<ArchiveResult> {
  if (request.action === 'restore') {
    return restorePickedArchive(diary, options);
  }
  const { canSkipMissing } = request;
  return { action: 'save', ...(await createArchive(diary, { ...options, canSkipMissing })) };
}

export function useArchiveTask(): CancellableTask<ArchiveRequest, ArchiveResult> {
  return useCancellableTask(runArchiveRequest);
}
