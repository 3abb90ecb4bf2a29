import { useQuery } from '@tanstack/react-query';

import type { Photo } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';

import { downloadMissingOriginals } from '../services/downloadMissingOriginals';

export interface OriginalDownloadProps {
  photo: Pick<Photo, 'id' | 'localPath'>;
}

/** Fetches a photo that is on screen ahead of the background queue. Its thumbnail shows until then. */
export function OriginalDownload({ photo }: OriginalDownloadProps): null {
  const diary = useDiary();
  const isOffline = useIsOffline();
  useQuery({
    queryKey: ['originalDownload', diary.userId, photo.id],
    queryFn: ({ signal }) => downloadMissingOriginals(diary, [photo], { signal }),
    enabled: photo.localPath === null && !isOffline,
  });
  return null;
}
