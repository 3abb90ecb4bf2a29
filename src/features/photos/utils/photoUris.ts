import type { Photo } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Someone else's photo. Its URLs are relative to the API's address. */
interface RemotePhotoReference {
  thumbnailUrl: string | null;
  displayUrl?: string;
}

export type PhotoReference = Pick<Photo, 'localPath' | 'thumbnailPath'> | RemotePhotoReference;
export type DisplayPhoto = PhotoReference & Pick<Photo, 'id' | 'width' | 'height'>;

export interface PhotoUris {
  thumbnailUri: string | null;
  fullUri: string | null;
  isRemote: boolean;
}

export function getPhotoUris({ files, platform }: Diary, photo: PhotoReference | null): PhotoUris {
  if (photo !== null && 'thumbnailUrl' in photo) {
    return {
      thumbnailUri: photo.thumbnailUrl ? platform.apiUrl + photo.thumbnailUrl : null,
      fullUri: photo.displayUrl ? platform.apiUrl + photo.displayUrl : null,
      isRemote: true,
    };
  }
  return {
    thumbnailUri: photo?.thumbnailPath ? files.getUri(photo.thumbnailPath) : null,
    fullUri: photo?.localPath ? files.getUri(photo.localPath) : null,
    isRemote: false,
  };
}
