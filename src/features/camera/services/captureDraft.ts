import { storePhoto } from '@/features/photos/core';
import { commitDraft, createDraft } from '@/features/visits/core';
import type { Capture } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import type { Coordinates } from '@/shared/types/geo';
import { getDeviceCaptureTime } from '@/shared/utils/localTime';

import type { Aim } from '../utils/aim';

/** A photo that is still in the camera's temporary file. */
export interface Shot {
  uri: string;
  capture: Capture;
}

export function buildCapture(now: Date, position: Coordinates | null, aim: Aim | null): Capture {
  return {
    ...getDeviceCaptureTime(now),
    isDateEstimated: false,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    headingDeg: aim?.headingDeg ?? null,
    pitchDeg: aim?.pitchDeg ?? null,
  };
}

/** Moves `shot` into a draft and returns its id. On failure `shot` stays, and can be stored again. */
export async function storeShot(diary: Diary, treeId: string | null, shot: Shot): Promise<string> {
  const { file } = await storePhoto(diary, { uri: shot.uri, fileTimeMs: null });
  const draftId = await createDraft(diary, { treeId, photos: [{ file, capture: shot.capture }] });
  await diary.platform.fileSystem.deleteTemporaryFile(shot.uri);
  return draftId;
}

export function saveRevisit(
  diary: Diary,
  revisit: { draftId: string; treeId: string; note: string },
): Promise<void> {
  return writeRecords(diary, (writer) => commitDraft(diary, writer, revisit));
}
