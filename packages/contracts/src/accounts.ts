import { z } from 'zod';

import { UNITS } from './enums';
import { MAX_DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { timestampSchema, userTextSchema } from './primitives';

// The app's forms use these schemas too, so their messages are written for users.

const EMAIL_FORMAT_MESSAGE = 'Enter an email address, like name@example.com';

/** HTML's pattern alone would accept a domain without its ending, as in `name@example`. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long')
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: EMAIL_FORMAT_MESSAGE })
      .regex(/@.+\./, EMAIL_FORMAT_MESSAGE),
  );

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`,
  );

const displayNameSchema = userTextSchema
  .min(1, 'Enter a name')
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep the name within ${MAX_DISPLAY_NAME_LENGTH} characters`);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const userSchema = z.object({
  id: z.string(),
  /** Empty until the member chooses one. */
  displayName: z.string(),
  email: z.string(),
  units: z.enum(UNITS),
  isModerator: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const updateUserRequestSchema = z
  .object({ displayName: displayNameSchema, units: z.enum(UNITS) })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
