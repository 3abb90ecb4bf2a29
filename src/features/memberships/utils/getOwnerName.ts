import { membershipStrings } from '@/shared/constants/strings/memberships';

import type { Member } from '../services/members';

export function getOwnerName(members: Member[]): string {
  return members.find((member) => member.role === 'owner')?.name ?? membershipStrings.unnamed;
}
