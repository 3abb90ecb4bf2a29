export type { BackupSummary } from './services/backupSummary';
export { copyPhotoFiles, filterStoredPhotos } from './services/copyPhotoFiles';
export { deleteRecordsPermanently } from './services/deleteRecords';
export { downloadMissingOriginals } from './services/downloadMissingOriginals';
export { enqueueRequest, getMembershipUrl } from './services/queuedRequests';
export { waitForSyncStep } from './services/runSyncStep';
export { refreshDiary, syncDiary, syncDiaryRecords, syncStatusStore } from './services/syncDiary';
export { runBackgroundSync } from './services/syncTriggers';
export { retryUploads } from './services/uploadPhotos';
