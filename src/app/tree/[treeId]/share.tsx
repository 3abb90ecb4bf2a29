export { ShareScreen as default } from '@/features/stories';
