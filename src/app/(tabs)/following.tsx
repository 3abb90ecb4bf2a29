export { FeedScreen as default } from '@/features/stories';
