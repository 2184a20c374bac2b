import { failure, type Result } from '../errors';

/** Crockford's base 32: no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTHS = { customer: 10, voucher: 16 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

const ONLY_ALPHABET = new RegExp(`^[${CODE_ALPHABET}]+$`);
const SEPARATORS = /[\s\u00ad\u200b\u2010-\u2015\u2212-]/g;

/** Reads a scanned or typed code, and names the mistake when it is the other kind. */
export function readCode(text: string, expected: CodeKind): Result<string> {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!ONLY_ALPHABET.test(code)) return failure('not_an_ospiva_code');
  if (code.length === CODE_LENGTHS[expected]) return { value: code };
  const isOtherKind = Object.values<number>(CODE_LENGTHS).includes(code.length);
  return failure(isOtherKind ? `expected_${expected}_code` : 'not_an_ospiva_code');
}

/** A code as it is printed under its QR: `AB3DE F7H9K`, or four groups of four. */
export function groupCode(code: string): string {
  const group = code.length === CODE_LENGTHS.customer ? /.{5}(?=.)/g : /.{4}(?=.)/g;
  return code.replace(group, '$& ');
}
