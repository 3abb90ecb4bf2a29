import { sql } from 'drizzle-orm';

/** The values of the placeholders in a story's prepared queries. */
export type StoryParameters = {
  treeId: string;
  /** Null for an anonymous viewer, which equals no id. */
  viewerId: string | null;
};

export const TREE_ID = sql.placeholder('treeId');
export const VIEWER_ID = sql.placeholder('viewerId');
