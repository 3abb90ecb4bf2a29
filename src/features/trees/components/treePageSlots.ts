import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { GetVisitMenuActions, TimelineVisit } from '@/features/visits';
import type { SheetAction } from '@/shared/components';

import type { TreeSummary } from '../services/treeSummaries';

export interface TreeAction {
  label: string;
  icon: LucideIcon;
  onPress: (summary: TreeSummary) => void;
  /** With fewer visits, a press explains what is missing instead of calling `onPress`. */
  minVisitCount?: number;
  isOwnerOnly?: boolean;
}

/** The parts of the Tree Page that belong to later features. The route file supplies them. */
export interface TreePageSlots {
  actions?: TreeAction[];
  /** Listed between Edit and Delete tree. Called for keepers too. */
  getMenuActions?: (summary: TreeSummary) => SheetAction[];
  /** Shown under the action row. */
  renderSection?: (summary: TreeSummary) => ReactNode;
  /** Shown under a visit's note. */
  renderVisitStatus?: (entry: TimelineVisit) => ReactNode;
  getVisitMenuActions?: GetVisitMenuActions;
  /** Shown in the delete confirmation, above the name field. */
  renderDeleteContent?: (summary: TreeSummary, closeSheet: () => void) => ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}
