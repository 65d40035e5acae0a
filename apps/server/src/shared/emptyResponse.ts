import { z } from 'zod';

/** `schema.response` of an endpoint that replies with 204. */
export const EMPTY_RESPONSE = { 204: z.undefined().describe('No content') };
