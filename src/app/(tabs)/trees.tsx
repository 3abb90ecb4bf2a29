import type { ReactElement } from 'react';

import { SearchButton } from '@/features/search';
import { SettingsButton } from '@/features/settings';
import { TreeListScreen } from '@/features/trees';

export default function TreeListRoute(): ReactElement {
  return (
    <TreeListScreen
      headerActions={
        <>
          <SearchButton />
          <SettingsButton />
        </>
      }
    />
  );
}
