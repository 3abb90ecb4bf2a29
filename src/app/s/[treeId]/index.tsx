export { StoryScreen as default } from '@/features/stories';
