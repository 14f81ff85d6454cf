import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe to put in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}
