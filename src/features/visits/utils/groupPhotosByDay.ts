import type { CapturedPhoto } from '@/lib/db';
import { getLocalDay } from '@/shared/utils/localTime';

export type VisitPhotos<Photo = CapturedPhoto> = [cover: Photo, ...others: Photo[]];

/** Photos of one tree on one local day form one visit. Groups and photos are oldest first. */
export function groupPhotosByDay<Photo extends Pick<CapturedPhoto, 'capture'>>(
  photos: Photo[],
): VisitPhotos<Photo>[] {
  const sortedPhotos = [...photos].sort(
    (first, second) => Date.parse(first.capture.takenAt) - Date.parse(second.capture.takenAt),
  );
  const groups = new Map<string, VisitPhotos<Photo>>();
  for (const photo of sortedPhotos) {
    const day = getLocalDay(photo.capture.takenAtLocal);
    const group = groups.get(day);
    if (group === undefined) {
      groups.set(day, [photo]);
    } else {
      group.push(photo);
    }
  }
  return [...groups.values()];
}
