export type { PhotoMetadata, PhotoSource } from './schema';
export { deleteOrphanedFiles } from './services/deleteOrphanedFiles';
export { deletePhotoFiles, reservePhotoPaths } from './services/photoPaths';
export { readPhotoSource } from './services/readPhotoSource';
export { storePhoto } from './services/storePhoto';
export { MAX_CONCURRENT_DECODES, storeThumbnail } from './services/storeRenderedJpeg';
export { getPhotoErrorMessage, PhotoError } from './utils/photoError';
export { readPhotoMetadata } from './utils/readPhotoMetadata';
export { writePhotoMetadata } from './utils/writePhotoMetadata';
