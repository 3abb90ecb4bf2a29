import { downloadMissingOriginals } from '@/features/sync/core';
import type { VisitCover } from '@/features/visits/core';
import { selectRows } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { compareStrings } from '@/shared/constants/strings/compare';
import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';
import { formatLocalDate } from '@/shared/utils/formatDate';

const TRIAL_RENDER_OPTIONS = { maxSidePx: 16, quality: 0.5 };

/**
 * Makes sure that the full cover photo is on the device and can be decoded, because a captured
 * view would show a blank or a thumbnail in its place. A rejection names the visit.
 */
export async function preparePhoto(diary: Diary, { visit, cover }: VisitCover): Promise<void> {
  const { imageProcessor, fileSystem } = diary.platform;
  const date = formatLocalDate(visit.takenAtLocal);

  await downloadMissingOriginals(diary, [cover]);
  const [photo] = await selectRows(diary.database.read, 'photo', [cover.id]);
  if (!photo?.localPath) {
    throw new UserFacingError(compareStrings.photoNotDownloaded(date));
  }

  const { uri } = await imageProcessor
    .renderJpeg(diary.files.getUri(photo.localPath), TRIAL_RENDER_OPTIONS)
    .catch((cause: unknown) => {
      throw isDiskFullError(cause)
        ? cause
        : new UserFacingError(compareStrings.photoUnreadable(date), { cause });
    });
  await fileSystem.deleteTemporaryFile(uri);
}
