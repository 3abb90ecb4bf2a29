import { createHash, createHmac, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** Returns a URL-safe secret of 43 characters. Store only its `hashToken`. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** For values that are few enough to enumerate, such as codes and addresses. */
export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
