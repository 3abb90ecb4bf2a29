export { DataSettingsGroup } from './components/DataSettingsGroup';
export { getExportMenuAction } from './getExportMenuAction';
export { useExpiredDataCleanup } from './hooks/useExpiredDataCleanup';
export { ArchiveScreen } from './screens/ArchiveScreen';
export { GalleryExportScreen } from './screens/GalleryExportScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
