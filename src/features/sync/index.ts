export { BackupStatusLine } from './components/BackupStatusLine';
export { OriginalDownload } from './components/OriginalDownload';
export { SyncBanner } from './components/SyncBanner';
export { UploadStatus } from './components/UploadStatus';
export * from './core';
export { useAutomaticSync } from './hooks/useAutomaticSync';
export { useBackupStatus } from './hooks/useBackupStatus';
export { useSyncRefresh } from './hooks/useSyncRefresh';
