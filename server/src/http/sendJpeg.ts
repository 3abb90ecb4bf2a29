import type { Context } from 'hono';

import type { StoredObject } from '../storage/objectStore.ts';

export async function sendJpeg(
  c: Context,
  object: StoredObject,
  cacheHeaders: Record<string, string>,
): Promise<Response> {
  const headers = {
    ...cacheHeaders,
    'Content-Type': 'image/jpeg',
    'Content-Length': String(object.byteCount),
  };
  if (c.req.method !== 'HEAD') return c.body(object.body, 200, headers);

  // Hono drops the body of a HEAD response unread, which would leave its file open.
  await object.body.cancel();
  return c.body(null, 200, headers);
}
