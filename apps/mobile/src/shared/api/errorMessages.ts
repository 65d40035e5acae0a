import { ApiError, type ApiErrorCode } from './ApiError';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const DEFAULT_MESSAGES: ErrorMessages = {
  unreachable: 'No connection. Check your network and try again.',
  unauthorized: 'Sign in to continue.',
  forbidden: 'You can’t do that with this account.',
  not_found: 'No longer available',
  rate_limited: 'That was too many attempts. Wait a little and try again.',
  service_unavailable: 'Fernmile is busy right now. Try again in a moment.',
};

/** A sentence for users. `messages` replaces the default wording for the codes that it lists. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  return messages[error.code] ?? DEFAULT_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}
