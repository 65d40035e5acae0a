import { z } from 'zod';

import { SHARE_TOKEN_LENGTH } from './limits';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });

/** `[west, south, east, north]`; west exceeds east when the box crosses the antimeridian. */
export const boundingBoxSchema = z.tuple([lonSchema, latSchema, lonSchema, latSchema]);

export const shareTokenSchema = z
  .string()
  .regex(
    new RegExp(`^[\\w-]{${SHARE_TOKEN_LENGTH}}$`),
    `Expected ${SHARE_TOKEN_LENGTH} characters from A-Z, a-z, 0-9, "_" and "-"`,
  );

/** Trimmed text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export const userTextSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Remove the unreadable character');
