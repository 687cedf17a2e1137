import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the stored form of a high-entropy `token`. Not suitable for a password. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
