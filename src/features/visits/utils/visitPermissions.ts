import type { Tree, Visit } from '@/lib/db';

export function canEditVisit(userId: string, visit: Pick<Visit, 'authorId'>): boolean {
  return visit.authorId === userId;
}

export function canDeleteVisit(
  userId: string,
  visit: Pick<Visit, 'authorId'>,
  tree: Pick<Tree, 'ownerId'>,
): boolean {
  return canEditVisit(userId, visit) || tree.ownerId === userId;
}
