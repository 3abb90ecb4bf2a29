export { MovePinScreen as default } from '@/features/trees';
