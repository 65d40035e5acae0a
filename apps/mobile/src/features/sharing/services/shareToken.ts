import { SHARE_TOKEN_LENGTH } from '@fernmile/contracts';

import type { RandomSource } from '../../../shared/ports';

/**
 * Omits "-" and "_", which messaging apps can cut from the end of a link or read as formatting. Its
 * length of 32 divides 256, so every character is equally likely and a token has 105 random bits.
 */
const TOKEN_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

export function generateShareToken(randomSource: RandomSource): string {
  const bytes = randomSource.getRandomBytes(SHARE_TOKEN_LENGTH);
  return Array.from(bytes, (byte) => TOKEN_ALPHABET[byte % TOKEN_ALPHABET.length]).join('');
}
