import type { ReactElement } from 'react';

import { Badge } from '@/shared/components';

import { useDueLabel } from '../hooks/useDueLabel';
import type { TreeSummary } from '../services/treeSummaries';

export interface DueBadgeProps {
  summary: TreeSummary;
}

export function DueBadge({ summary }: DueBadgeProps): ReactElement | null {
  const label = useDueLabel(summary);
  return label === null ? null : <Badge label={label} />;
}
