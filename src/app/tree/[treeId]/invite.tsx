export { InviteScreen as default } from '@/features/memberships';
