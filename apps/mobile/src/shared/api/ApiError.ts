import type { ErrorCode, ErrorDetails } from '@fernmile/contracts';

/** The server's codes, plus the two failures that have no reply. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'canceled';

/** The only error that the API client throws. Its message is for developers, not for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True only for our server's own 403 or 404, and never for a timeout or a proxy's error page. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'forbidden', 'not_found');
}
