import type { z } from '@hono/zod-openapi';

import { ERROR_STATUSES, errorSchema, type ErrorCode } from './errors.ts';

type JsonContent<Schema> = Record<'application/json', { schema: Schema }>;

interface JsonResponse<Schema> {
  description: string;
  content: JsonContent<Schema>;
}

type ErrorResponses<Code extends ErrorCode> = Record<
  (typeof ERROR_STATUSES)[Code],
  JsonResponse<typeof errorSchema>
>;

export const BEARER_SECURITY = [{ bearerAuth: [] }];
export const OPTIONAL_BEARER_SECURITY = [{}, ...BEARER_SECURITY];

export const JPEG_CONTENT = {
  'image/jpeg': { schema: { type: 'string', format: 'binary' } },
} as const;

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: JsonContent<Schema> } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Builds a route's error responses, one for each HTTP status among `codes`. */
export function describeErrors<Code extends ErrorCode>(...codes: Code[]): ErrorResponses<Code> {
  const responses = codes.map((code) => {
    const status = ERROR_STATUSES[code];
    const description = codes.filter((other) => ERROR_STATUSES[other] === status).join(', ');
    return [status, describeJsonResponse(errorSchema, description)];
  });
  return Object.fromEntries(responses) as ErrorResponses<Code>;
}
