export { PersonScreen as default } from '@/features/stories';
