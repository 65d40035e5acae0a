import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@fernmile/contracts';

import type { MailMessage } from '../../shared/mailer';

export function buildSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Fernmile sign-in code`,
    text: [
      `Your Fernmile sign-in code is ${code}`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for this code, you can ignore this email.',
    ].join('\n\n'),
  };
}
