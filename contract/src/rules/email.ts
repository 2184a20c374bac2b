import { toASCII, toUnicode } from 'punycode/punycode.js';

import { failure, type Result } from '../errors';
import { LIMITS } from '../limits';
import { stripInvisible } from './text';

/** What keyboards and clipboards put in place of plain characters. */
const SUBSTITUTIONS: [RegExp, string][] = [
  [/[\u00b4\u02bc\u2018\u2019\u2032]/g, "'"],
  [/[\u2010-\u2013\u2212]/g, '-'],
  // Smart punctuation joins two hyphens, as in `xn--`, into one long dash.
  [/\u2014/g, '--'],
  [/[\u3002\uff61]/g, '.'],
];

const ATOM = "[\\w!#$%&'*+/=?^`{|}~\\u00a1-\\ud7ff\\ue000-\\u{10ffff}-]+";
const LOCAL_PART = new RegExp(`^${ATOM}(?:\\.${ATOM})*$`, 'u');
const DOMAIN = /^(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/;
/** Letters of any script. Punycode would encode punctuation and control characters as readily. */
const DOMAIN_CHARACTERS = /^[a-z\d.\u00b7\u00df-\u1fff\u3005-\ud7ff\u{10000}-\u{10ffff}-]+$/u;

/** The bare address in `Anna <anna@example.com>`, `mailto:anna@example.com` or `anna@example. com,`. */
function bareAddress(typed: string): string {
  const text = SUBSTITUTIONS.reduce(
    (all, [from, to]) => all.replace(from, to),
    stripInvisible(typed),
  )
    .normalize('NFKC')
    .toLowerCase();
  return (/^[^<>]*<([^<>]+)>[^<>@]*$/.exec(text)?.[1] ?? text)
    .replace(/^[\s"“„«(]*(?:mailto:)?|[\s"“”»).,;]+$/g, '')
    .replace(/\s*([.@])\s*/g, '$1');
}

/** An address in the one spelling that identifies its account: lower case, its domain in ASCII. */
export function readEmail(typed: string): Result<string> {
  const tooLong = failure('too_long', { limit: LIMITS.emailLength });
  if (typed.length > 2 * LIMITS.emailLength) return tooLong;

  const [localPart = '', domain = '', ...more] = bareAddress(typed).split('@');
  if (more.length > 0 || !LOCAL_PART.test(localPart) || !DOMAIN_CHARACTERS.test(domain)) {
    return failure('invalid_email');
  }
  const asciiDomain = toASCII(domain);
  if (!DOMAIN.test(asciiDomain)) return failure('invalid_email');
  const value = `${localPart}@${asciiDomain}`;
  return value.length > LIMITS.emailLength ? tooLong : { value };
}

/** A stored address as its holder writes it: `müller.example`, not `xn--mller-kva.example`. */
export function displayEmail(email: string): string {
  try {
    return toUnicode(email);
  } catch {
    // A domain can start with `xn--` and still not be Punycode.
    return email;
  }
}
