import type { ReactElement } from 'react';

import { TreeListScreen } from '@/features/trees';

export default function TreeListRoute(): ReactElement {
  return <TreeListScreen />;
}
