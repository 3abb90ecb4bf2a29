export { AddTreeScreen as default } from '@/features/trees';
