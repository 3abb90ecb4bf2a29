import type { Tree } from '@/lib/db';

export function canEditTree(userId: string, tree: Pick<Tree, 'ownerId'>): boolean {
  return tree.ownerId === userId;
}
