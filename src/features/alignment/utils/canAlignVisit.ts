import type { Tree, Visit } from '@/lib/db';

/** The visit's author and the tree's owner may write the alignment of its photos. */
export function canAlignVisit(
  userId: string,
  tree: Pick<Tree, 'ownerId'>,
  visit: Pick<Visit, 'authorId'>,
): boolean {
  return visit.authorId === userId || tree.ownerId === userId;
}
