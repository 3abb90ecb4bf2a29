export { ArchiveScreen as default } from '@/features/export';
