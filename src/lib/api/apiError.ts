import { apiStrings } from '@/shared/constants/strings/api';
import { UserFacingError } from '@/shared/utils/errors';

import type { components } from './schema';

type ErrorCode = components['schemas']['ErrorCode'];

function describeFailure(status: number | null, code: ErrorCode | null): string {
  if (status === null) {
    return apiStrings.unreachable;
  }
  if (status === 401) {
    return apiStrings.signedOut;
  }
  const messages: Partial<Record<ErrorCode, string>> = apiStrings.byCode;
  return (code && messages[code]) ?? apiStrings.serverFailure;
}

export class ApiError extends UserFacingError {
  override name = 'ApiError';

  constructor(
    /** `null` if no response arrived. */
    readonly status: number | null,
    /** `null` if the response did not come from the API, for example from a proxy. */
    readonly code: ErrorCode | null = null,
  ) {
    super(describeFailure(status, code));
  }

  /** The API refused the request itself, so repeating it cannot help. */
  get isRefusal(): boolean {
    const { status, code } = this;
    return code !== null && status !== null && status < 500 && status !== 401 && status !== 429;
  }
}
