import type { ReactElement } from 'react';

import { AccountCard } from '@/features/account';
import { DataSettingsGroup } from '@/features/export';
import { SettingsScreen } from '@/features/settings';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen accountCard={<AccountCard />}>
      <DataSettingsGroup />
    </SettingsScreen>
  );
}
