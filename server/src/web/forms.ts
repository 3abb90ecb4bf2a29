import { HTTPException } from 'hono/http-exception';

import { ApiError, type ErrorCode } from '../http/errors.ts';
import type { PageContext } from './context.ts';

export interface SubmittedForm {
  /** Returns '' for a missing field. Line breaks are `\n`, as the app writes them. */
  getText(name: string): string;
  /** Returns null when no file was chosen. */
  getFile(name: string): File | null;
}

export interface FieldState {
  value?: string;
  error?: string;
}

export async function readForm(c: PageContext): Promise<SubmittedForm> {
  const fields = await c.req.parseBody().catch((cause: unknown) => {
    throw new HTTPException(400, { message: 'The form data is malformed.', cause });
  });
  return {
    getText(name) {
      const value = fields[name];
      return typeof value === 'string' ? value.replaceAll('\r\n', '\n').trim() : '';
    },
    getFile(name) {
      const value = fields[name];
      return value instanceof File && value.name !== '' ? value : null;
    },
  };
}

/** Returns the form's wording for `error` with its HTTP status, and rethrows any other error. */
export function describeFormError(
  c: PageContext,
  error: unknown,
  messages: Partial<Record<ErrorCode, string>>,
): { message: string; status: ApiError['status'] } {
  const message = error instanceof ApiError ? messages[error.code] : undefined;
  if (!(error instanceof ApiError) || message === undefined) throw error;
  if (error.status >= 500) c.var.dependencies.logger.error({ error }, 'request failed');
  return { message, status: error.status };
}
