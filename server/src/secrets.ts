import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTHS, LIMITS, type CodeKind } from '@ospiva/contract';

export function newCode(kind: CodeKind): string {
  const length = CODE_LENGTHS[kind];
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** The digits that a random seed gives for an address. A code can so be sent again without being stored. */
export function codeFromSeed(seed: string, email: string): string {
  const number = createHmac('sha256', seed).update(email).digest().readUIntBE(0, 6);
  return String(number).padStart(LIMITS.signInCodeDigits, '0').slice(-LIMITS.signInCodeDigits);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(value: string | Buffer): string {
  return hash('sha256', value, 'base64url');
}
