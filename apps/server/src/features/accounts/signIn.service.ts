import { randomInt } from 'node:crypto';

import {
  type Session,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@fernmile/contracts';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { hashWithSecret } from '../../shared/hashes';
import { type RateLimit, runWithinRateLimits } from './rateLimiter';
import { createSession } from './session.service';
import { type GuessOutcome, hasGuessableCode, recordGuess } from './signInCode.repository';
import { buildSignInMail } from './signInMail';
import { serializeUser } from './user.serializer';

const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes for this address',
  maxCount: 5,
  windowS: secondsInHour,
};
const CODES_PER_CLIENT: RateLimit = {
  name: 'codes for this client',
  maxCount: 100,
  windowS: secondsInHour,
};
/** Lower than the limit per address, so that one client cannot lock a member out. */
const FAILURES_PER_ADDRESS_AND_CLIENT: RateLimit = {
  name: 'failed guesses from this client',
  maxCount: 10,
  windowS: secondsInDay,
};
const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'failed guesses for this address',
  maxCount: 50,
  windowS: secondsInDay,
};

interface CodeRequest {
  email: string;
  clientNetwork: string;
}

interface Guess extends CodeRequest {
  code: string;
}

function hashSignInCode(
  { config }: ServerContext,
  email: string,
  code: string,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: hashWithSecret(config.authSecret, email),
    codeHash: hashWithSecret(config.authSecret, `${email} ${code}`),
  };
}

/** Returns whether the SMTP server accepted the mail. Only then is the previous code replaced. */
async function issueCode(context: ServerContext, email: string): Promise<boolean> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await context.mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    // The message is not logged, because an SMTP server may repeat the address in it.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    context.logger.error({ errorCode, responseCode }, 'SMTP delivery failed');
    return false;
  }
  await context.database.models.SignInCode.upsert({
    ...hashSignInCode(context, email, code),
    guessCount: 0,
    isUsed: false,
    expiresAt: addMinutes(context.clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });
  return true;
}

export async function sendSignInCode(
  context: ServerContext,
  { email, clientNetwork }: CodeRequest,
): Promise<void> {
  const isSent = await runWithinRateLimits(context, {
    counters: [
      { limit: CODES_PER_CLIENT, key: clientNetwork },
      { limit: CODES_PER_ADDRESS, key: email },
    ],
    runAction: () => issueCode(context, email),
    isCounted: (isAccepted) => isAccepted,
  });
  if (!isSent) throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
}

async function checkGuess(
  context: ServerContext,
  { email, code, clientNetwork }: Guess,
): Promise<GuessOutcome> {
  const guess = { ...hashSignInCode(context, email, code), now: context.clock.getNow() };
  // Checked first, so that guesses for arbitrary addresses create no counters.
  if (!(await hasGuessableCode(context.database, guess))) return 'not_compared';
  return runWithinRateLimits(context, {
    counters: [
      { limit: FAILURES_PER_ADDRESS_AND_CLIENT, key: `${email} ${clientNetwork}` },
      { limit: FAILURES_PER_ADDRESS, key: email },
    ],
    runAction: () => recordGuess(context.database, guess),
    isCounted: (outcome) => outcome === 'incorrect',
  });
}

/** Starts a session. The first sign-in of an address creates its account. */
export async function verifySignInCode(context: ServerContext, guess: Guess): Promise<Session> {
  const outcome = await checkGuess(context, guess);
  if (outcome === 'incorrect') throw new ApiError('incorrect_code', 'The code is incorrect');
  if (outcome === 'not_compared') {
    throw new ApiError(
      'expired_code',
      'The code has expired, was used or has no guesses left. Request a new code.',
    );
  }
  const [user] = await context.database.models.User.findCreateFind({
    where: { email: guess.email },
    defaults: { email: guess.email, displayName: '', createdAt: context.clock.getNow() },
  });
  return { token: await createSession(context, user.id), user: serializeUser(user) };
}
