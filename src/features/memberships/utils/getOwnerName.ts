import { commonStrings } from '@/shared/constants/strings/common';

import type { Member } from '../services/members';

export function getOwnerName(members: Member[]): string {
  return members.find((member) => member.role === 'owner')?.name ?? commonStrings.unnamedPerson;
}
