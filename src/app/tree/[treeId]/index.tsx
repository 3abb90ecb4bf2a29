import type { ReactElement } from 'react';

import { COMPARE_ACTIONS } from '@/features/compare';
import { TreeReminders } from '@/features/reminders';
import { type TreeAction, TreeScreen } from '@/features/trees';

const ACTIONS: TreeAction[] = [...COMPARE_ACTIONS];

export default function TreeRoute(): ReactElement {
  return (
    <TreeScreen actions={ACTIONS} renderSection={({ tree }) => <TreeReminders tree={tree} />} />
  );
}
