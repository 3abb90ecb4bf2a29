import type { ImportSource } from '../types';

export type Selection = ReadonlyMap<string, ImportSource>;

export function areAllSelected(selection: Selection, photos: ImportSource[]): boolean {
  return photos.every(({ id }) => selection.has(id));
}

/** Deselects `photos` if all of them are selected, and otherwise selects them. */
export function togglePhotos(selection: Selection, photos: ImportSource[]): Selection {
  const nextSelection = new Map(selection);
  if (areAllSelected(selection, photos)) {
    photos.forEach(({ id }) => nextSelection.delete(id));
  } else {
    photos.forEach((photo) => nextSelection.set(photo.id, photo));
  }
  return nextSelection;
}
