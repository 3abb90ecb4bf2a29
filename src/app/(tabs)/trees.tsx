import type { ReactElement } from 'react';

import { AccountBanner } from '@/features/account';
import { SearchButton } from '@/features/search';
import { SettingsButton } from '@/features/settings';
import { useSyncRefresh } from '@/features/sync';
import { TreeListScreen } from '@/features/trees';

export default function TreeListRoute(): ReactElement {
  const refresh = useSyncRefresh();
  return (
    <TreeListScreen
      banner={<AccountBanner />}
      onRefresh={refresh}
      headerActions={
        <>
          <SearchButton />
          <SettingsButton />
        </>
      }
    />
  );
}
