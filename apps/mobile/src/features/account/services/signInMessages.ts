import { getErrorMessage, hasErrorCode } from '../../../shared/api';
import { formatDuration } from '../../../shared/format';

const MIN_SHOWN_DELAY_S = 60;

export function getSignInErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'rate_limited') && error.details.retryAfterS !== undefined) {
    const delayS = Math.max(error.details.retryAfterS, MIN_SHOWN_DELAY_S);
    return `Too many attempts. Try again in ${formatDuration(delayS)}.`;
  }
  return getErrorMessage(error, {
    incorrect_code: 'That code is not right. Check the email and try again.',
    expired_code: 'That code has expired. Send yourself a new one.',
    mail_unavailable:
      'We could not send the email. Check the address, or try again in a few minutes.',
  });
}
