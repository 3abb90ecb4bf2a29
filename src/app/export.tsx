export { GalleryExportScreen as default } from '@/features/export';
