import { hash, randomBytes } from 'node:crypto';

/** 256 random bits need no salt or secret: a bare hash is safe to store. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

export function drawToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}
