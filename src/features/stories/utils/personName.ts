import { commonStrings } from '@/shared/constants/strings/common';

import type { Person } from '../types';

/** An account has no name until its first sign-in is complete. */
export function getPersonName({ displayName }: Pick<Person, 'displayName'>): string {
  return displayName ?? commonStrings.unnamedPerson;
}
