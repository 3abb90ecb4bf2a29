export { FollowsScreen as default } from '@/features/stories';
