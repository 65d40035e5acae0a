import { createHash, createHmac } from 'node:crypto';

/** SHA-256 of a random token that is too long to enumerate. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** HMAC of a value that could be enumerated, such as a 6-digit code or an email address. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
