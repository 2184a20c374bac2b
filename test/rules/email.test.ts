import { domainToASCII } from 'node:url';

import { displayEmail, readEmail } from '@ospiva/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

test.each([
  ['b&b.roma@example.it', 'b&b.roma@example.it'],
  ['anna+b=b@sub.example.co.uk', 'anna+b=b@sub.example.co.uk'],
  ['jörg@example.de', 'jörg@example.de'],
  ['jo\u0308rg@example.de', 'jörg@example.de'],
  ['\u202a Anna@Example.com\u200b\u202c\n', 'anna@example.com'],
  ['an\u00adna@example.com\ufeff', 'anna@example.com'],
  ['O’Brien@example.ie', "o'brien@example.ie"],
  ['o´brien@example.ie', "o'brien@example.ie"],
  ['Anna. Keller @ example. com. ', 'anna.keller@example.com'],
  ['ａｎｎａ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'anna@example.com'],
  ['anna@casa\u2011lucia.example', 'anna@casa-lucia.example'],
  ['info@xn—mller-kva.example', 'info@xn--mller-kva.example'],
  ['mailto:anna@example.com', 'anna@example.com'],
  ['"Keller, Anna" <anna@example.com>,', 'anna@example.com'],
])('%j is read as %s', (typed, value) => {
  expect(readEmail(typed)).toEqual({ value });
});

test.each([
  'gasthof-müller.example',
  'Straße.example',
  'caffè.example',
  'пример.испытание',
  '例え.テスト',
])('the domain %s is spelt as a browser spells it, and shown as it was typed', (domain) => {
  const { value } = readEmail(`info@${domain}`);
  expect(value).toBe(`info@${domainToASCII(domain)}`);
  expect(displayEmail(value)).toBe(`info@${domain.toLowerCase()}`);
});

test.each([
  ...[
    '',
    'anna',
    'anna@',
    '@example.com',
    'anna@example',
    'anna@@example.com',
    'an na@example.com',
  ],
  ...[
    'anna..k@example.com',
    'anna@example,com',
    'anna@exam…ple.com',
    'a\0@example.com',
    '\ud800@example.com',
  ],
  ...['a@b.it, c@d.it', 'a@b.it\nBcc: c@d.it', '<a@b.it>, <c@d.it>', 'anna@192.0.2.1'],
])('%j is not one address', (typed) => {
  expect(readEmail(typed).error.code).toBe('invalid_email');
});

test('every address that release 1.0.0 stored is read as itself', () => {
  const stored = fc
    .stringMatching(/^[a-z0-9_'+.-]{1,12}@([a-z0-9-]{1,8}\.){1,3}[a-z]{2,6}$/)
    .filter((email) => z.regexes.email.test(email));
  fc.assert(fc.property(stored, (email) => readEmail(email).value === email));
});

test('an address that was read, or then shown, reads the same again', () => {
  const part = fc.string({
    unit: fc.constantFrom(..."aBüßİ’'.-—& \u200b\u0308"),
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(part, part, (localPart, label) => {
      const { value } = readEmail(`${localPart}@a${label}.example`);
      fc.pre(value !== undefined);
      expect([value, displayEmail(value)].map(readEmail)).toEqual([{ value }, { value }]);
    }),
  );
});

test('a domain that only looks like Punycode is shown as it is', () => {
  expect(displayEmail('anna@xn--0.example')).toBe('anna@xn--0.example');
});
