import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/account';
import { FormerTreeGroup } from '@/features/memberships';

export default function AccountRoute(): ReactElement {
  return (
    <AccountScreen>
      <FormerTreeGroup />
    </AccountScreen>
  );
}
