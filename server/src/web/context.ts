import type { Context } from 'hono';
import type { SecureHeadersVariables } from 'hono/secure-headers';

import type { UserRow } from '../db/schema/users.ts';
import type { AppEnv } from '../http/router.ts';

export interface PageEnv {
  Variables: AppEnv['Variables'] & SecureHeadersVariables & { viewer: UserRow | null };
}

export type PageContext = Context<PageEnv>;
