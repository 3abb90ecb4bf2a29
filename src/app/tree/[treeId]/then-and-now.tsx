export { ThenAndNowScreen as default } from '@/features/compare';
