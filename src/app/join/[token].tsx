export { JoinScreen as default } from '@/features/memberships';
