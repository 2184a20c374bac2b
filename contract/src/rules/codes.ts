import { failure, type Result } from '../errors';
import { stripInvisible } from './text';

/** Crockford's base 32: no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTHS = { customer: 10, voucher: 16 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

const ONLY_ALPHABET = new RegExp(`^[${CODE_ALPHABET}]+$`);
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const SHARED_CODE = /ospiva-(\w{5}-\w{5})/i;
/** This many characters too few or too many is a slip of the finger, not some other code. */
const SLIP_LENGTH = 2;

/** Reads a scanned or typed code, and names the mistake when it is the other kind. */
export function readCode(text: string, expected: CodeKind): Result<string> {
  const visible = stripInvisible(text);
  const code = (SHARED_CODE.exec(visible)?.[1] ?? visible)
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!ONLY_ALPHABET.test(code)) return failure('not_an_ospiva_code');
  const { length } = code;
  const needed = CODE_LENGTHS[expected];
  if (length === needed) return { value: code };
  if (Math.abs(length - needed) <= SLIP_LENGTH) {
    return failure('wrong_code_length', { length, needed });
  }
  const isOtherKind = Object.values<number>(CODE_LENGTHS).includes(length);
  return failure(isOtherKind ? `expected_${expected}_code` : 'not_an_ospiva_code');
}

/** A code as it is printed under its QR: `AB3DE F7H9K`, or four groups of four. */
export function groupCode(code: string): string {
  const group = code.length === CODE_LENGTHS.customer ? /.{5}(?=.)/g : /.{4}(?=.)/g;
  return code.replace(group, '$& ');
}

/** A customer code as a message carries it, marked so that `readCode` finds it in any language. */
export function sharedCode(code: string): string {
  return `Ospiva-${groupCode(code).replace(' ', '-')}`;
}
