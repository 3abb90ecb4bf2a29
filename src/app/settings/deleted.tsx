export { RecentlyDeletedScreen as default } from '@/features/export';
