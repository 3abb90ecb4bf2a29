import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { AppEnv } from './router.ts';

/**
 * Returns the client's IP address. Each trusted proxy appends its peer to X-Forwarded-For, so only
 * the last TRUSTED_PROXY_COUNT entries are outside the client's control.
 */
export function getClientAddress<Env extends AppEnv>(c: Context<Env>): string {
  const { config } = c.get('dependencies') as Dependencies;
  const proxyCount = config.TRUSTED_PROXY_COUNT;
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress = proxyCount > 0 ? forwardedAddresses.at(-proxyCount) : undefined;
  return forwardedAddress?.trim() ?? getConnInfo(c).remote.address ?? 'unknown';
}
