import { z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isDatabaseUnavailable } from '../db/errors.ts';
import type { AppEnv } from './router.ts';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  reset_required: 409,
  member_limit_reached: 409,
  owner_cannot_leave: 409,
  follow_limit_reached: 409,
  invite_invalid: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_image: 422,
  image_too_large: 422,
  hash_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).openapi('ErrorCode'),
    message: z.string(),
  })
  .openapi('Error');

/** A failure that the client may see. `code` determines the HTTP status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  get status(): (typeof ERROR_STATUSES)[ErrorCode] {
    return ERROR_STATUSES[this.code];
  }
}

/** Names the first invalid field and its problem, without the value. */
export function describeValidationError(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return 'Invalid input.';
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 415 ? 'unsupported_media_type' : 'invalid_request';
    return new ApiError(code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable. Retry later.');
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  // Reading the body of a dropped connection throws, which is routine on a phone network.
  const isClientGone = c.req.raw.signal.aborted && error.message === 'aborted';
  const { code, message, status, retryAfterSeconds } = isClientGone
    ? new ApiError('invalid_request', 'The request body is incomplete.')
    : toApiError(error);
  if (status >= 500) c.var.dependencies.logger.error({ error }, 'request failed');
  if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));
  return c.json({ code, message }, status);
}
