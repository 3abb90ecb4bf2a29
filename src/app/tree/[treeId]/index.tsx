import type { ReactElement } from 'react';

import { type TreeAction, TreeScreen } from '@/features/trees';

const ACTIONS: TreeAction[] = [];

export default function TreeRoute(): ReactElement {
  return <TreeScreen actions={ACTIONS} />;
}
