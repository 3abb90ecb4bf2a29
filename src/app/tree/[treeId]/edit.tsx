export { EditTreeScreen as default } from '@/features/trees';
