import type { ApiSchemas } from '@/lib/api';
import type { SheetAction } from '@/shared/components';

export type Story = ApiSchemas['Story'];
export type StoryVisit = ApiSchemas['StoryVisit'];
export type StorySummary = ApiSchemas['StorySummary'];
export type FeedItem = ApiSchemas['FeedItem'];
export type Person = StoryVisit['author'];
export type ReportTarget = Pick<ApiSchemas['Report'], 'targetType' | 'targetId'>;

export interface MenuContent {
  title: string;
  target: ReportTarget;
  /** Who made the content, if the story names them. */
  author: Person | undefined;
  /** Listed before Report and Block. */
  actions?: SheetAction[];
}
