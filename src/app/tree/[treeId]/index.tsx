import type { ReactElement } from 'react';

import { TreeReminders } from '@/features/reminders';
import { type TreeAction, TreeScreen } from '@/features/trees';

const ACTIONS: TreeAction[] = [];

export default function TreeRoute(): ReactElement {
  return (
    <TreeScreen actions={ACTIONS} renderSection={({ tree }) => <TreeReminders tree={tree} />} />
  );
}
