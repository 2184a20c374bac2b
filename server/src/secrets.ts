import { hash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTHS, LIMITS, type CodeKind } from '@ospiva/contract';

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function newCode(kind: CodeKind): string {
  return randomText(CODE_ALPHABET, CODE_LENGTHS[kind]);
}

export function newSignInCode(): string {
  return randomText('0123456789', LIMITS.signInCodeDigits);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(value: string | Buffer): string {
  return hash('sha256', value, 'base64url');
}
