export type { PhotoMetadata, PhotoSource } from './schema';
export { deletePhotoFiles, reservePhotoPaths } from './services/photoPaths';
export { readPhotoSource } from './services/readPhotoSource';
export { storePhoto } from './services/storePhoto';
export { MAX_CONCURRENT_DECODES, storeThumbnail } from './services/storeRenderedJpeg';
export { PhotoError } from './utils/photoError';
export { readPhotoMetadata } from './utils/readPhotoMetadata';
export { writePhotoMetadata } from './utils/writePhotoMetadata';
export type { DisplayPhoto, PhotoReference } from './utils/photoUris';
