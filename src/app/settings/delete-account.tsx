import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/features/account';
import { SharedTreeGroup } from '@/features/memberships';

export default function DeleteAccountRoute(): ReactElement {
  return (
    <DeleteAccountScreen>
      <SharedTreeGroup />
    </DeleteAccountScreen>
  );
}
