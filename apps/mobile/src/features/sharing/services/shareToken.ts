import { SHARE_TOKEN_LENGTH } from '@fernmile/contracts';

import type { RandomSource } from '../../../shared/ports';

/** Its length of 64 divides 256, so every character is equally likely. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

export function generateShareToken(randomSource: RandomSource): string {
  const bytes = randomSource.getRandomBytes(SHARE_TOKEN_LENGTH);
  return Array.from(bytes, (byte) => TOKEN_ALPHABET[byte % TOKEN_ALPHABET.length]).join('');
}
