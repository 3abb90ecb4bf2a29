import { canAddVisit, type TreeAccess } from '../../permissions/rules.ts';
import type { PushStatus } from '../schemas.ts';

export interface Rejection {
  status: Exclude<PushStatus, 'ok'>;
  message: string;
}

/** A stranger learns no more about a private record than about an unknown id. */
export const NOT_FOUND: Rejection = {
  status: 'not_found',
  message: 'The record or its parent does not exist. A new record needs every group.',
};

export const DELETED: Rejection = {
  status: 'deleted',
  message: 'The record or its parent was deleted.',
};

export const FORBIDDEN: Rejection = {
  status: 'forbidden',
  message: 'The user may not write one of these groups.',
};

/** Returns why a user with `access` may write nothing in the tree, or null for a member. */
export function findAccessRejection(access: TreeAccess): Rejection | null {
  if (canAddVisit(access)) return null;
  if (access.role === 'stranger') return NOT_FOUND;
  return access.role === 'keeper' ? DELETED : FORBIDDEN;
}
