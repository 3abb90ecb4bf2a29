export { HandOverScreen as default } from '@/features/memberships';
