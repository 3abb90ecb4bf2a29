import type { TreeRow } from '../../db/schema/trees.ts';
import { getMemberTree } from '../../modules/diary/trees.ts';
import type { PageContext } from '../context.ts';
import { getIdParam } from '../params.ts';
import { requireViewer } from '../session.ts';

interface Membership {
  userId: string;
  tree: TreeRow;
  /** Of the tree's page. */
  path: string;
}

/** Redirects as `requireViewer` does, and throws `not_found` unless the user keeps `:treeId`. */
export async function requireMember(c: PageContext): Promise<Membership> {
  const treeId = getIdParam(c, 'treeId');
  const path = `/diary/trees/${treeId}`;
  const { id: userId } = await requireViewer(c, c.req.method === 'POST' ? path : c.req.path);
  return { userId, path, tree: await getMemberTree(c.var.dependencies, userId, treeId) };
}
