import {
  billForm,
  businessForm,
  CODE_ALPHABET,
  CODE_LENGTHS,
  customerForm,
  emailForm,
  foldText,
  groupCode,
  merchantForm,
  readCode,
  readPhone,
  sharedCode,
} from '@ospiva/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test('`ab3d-ef7h 9k` is AB3DEF7H9K', () => {
  expect(readCode('ab3d-ef7h 9k', 'customer')).toEqual({ value: 'AB3DEF7H9K' });
});

test('a code survives lower case, separators and look-alike letters', () => {
  const lookAlikes = { 0: '0Oo', 1: '1IiLl' };
  const typedSymbol = fc.constantFrom(...CODE_ALPHABET).chain((symbol) =>
    fc.record({
      symbol: fc.constant(symbol),
      typed: fc.constantFrom(...(lookAlikes[symbol] ?? symbol + symbol.toLowerCase())),
      gap: fc.constantFrom('', '', ' ', '-', '–', '\u00a0'),
    }),
  );
  for (const [kind, length] of Object.entries(CODE_LENGTHS)) {
    fc.assert(
      fc.property(fc.array(typedSymbol, { minLength: length, maxLength: length }), (symbols) => {
        const value = symbols.map(({ symbol }) => symbol).join('');
        const text = symbols.map(({ typed, gap }) => typed + gap).join('');
        expect(readCode(text, kind)).toEqual({ value });
        expect(readCode(groupCode(value), kind)).toEqual({ value });
      }),
    );
  }
});

test.each([
  ['AB3DEF7H9K', 'voucher', 'expected_voucher_code'],
  ['AB3DEF7H9KAB3DEF', 'customer', 'expected_customer_code'],
  ['https://example.com/menu', 'voucher', 'not_an_ospiva_code'],
  ['AB3DEF7H9', 'customer', 'wrong_code_length'],
  ['AB3DEF7H9KAB3DEFF', 'voucher', 'wrong_code_length'],
  ['8001234567890', 'voucher', 'not_an_ospiva_code'],
  ['UUUUUUUUUU', 'customer', 'not_an_ospiva_code'],
  ['', 'customer', 'not_an_ospiva_code'],
])('%j where a %s code is due: %s', (text, kind, code) => {
  expect(readCode(text, kind).error.code).toBe(code);
});

test.each([
  ['+39 333 123 4567', null, '+393331234567'],
  ['0039 333-123.4567', null, '+393331234567'],
  ['(+39) 333 1234567', null, '+393331234567'],
  ['\u202a+39 333 1234567\u202c', null, '+393331234567'],
  ['+44 (0)20 7946 0958', 'IT', '+442079460958'],
  ['333 1234567', 'IT', '+393331234567'],
  ['(202) 555-0143', 'US', '+12025550143'],
])('the phone number %j on a phone in %s is %s', (typed, region, value) => {
  expect(readPhone(typed, region)).toEqual({ value });
});

test('a phone number is not guessed at', () => {
  expect(readPhone('333 1234567').error.code).toBe('phone_needs_country');
  expect(readPhone('12', 'IT').error.code).toBe('invalid_phone');
  expect(readPhone('call me', 'IT').error.code).toBe('invalid_phone');
});

test.each([
  ['CAFFÈ', 'caffe'],
  ['Caffe\u0300', 'caffe'],
  ['Dell’Orso', "dell'orso"],
  ['“Da  Mario” – Bar…', '"da mario" - bar...'],
  ['Søren Weiß Łódź İzmir', 'soren weiss lodz izmir'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('a name reads the same however it is spaced or composed', () => {
  const words = fc.array(fc.constantFrom('Zoë', "D'Amico", '李', 'Nguyễn', '🙂'), { minLength: 1 });
  const gaps = fc.constantFrom(' ', '  ', '\t', '\n', '\u00a0');
  fc.assert(
    fc.property(words, gaps, fc.constantFrom('NFC', 'NFD'), (parts, gap, form) => {
      const name = `${gap}${parts.join(gap)}${gap}`.normalize(form);
      expect(customerForm(null).parse({ name }).name).toBe(parts.join(' '));
    }),
  );
});

test('an email address is one address whatever its case or surrounding spaces', () => {
  expect(emailForm.parse({ email: '  Anna.K+ospiva@Example.COM\n' }).email).toBe(
    'anna.k+ospiva@example.com',
  );
});

test('a discount is a whole percent from 1 to 50', () => {
  const read = (typed) => merchantForm.shape.discountPercent.safeParse(typed).data;
  expect([15, '15', ' 15 % ', '15,0', 1, 50].map(read)).toEqual([15, 15, 15, 15, 1, 50]);
  expect([0, 51, 12.5, '12,5', '', '-10', 'ten'].filter(read)).toEqual([]);
});

test('a code is found in the message that carries it', () => {
  const message = `Hello! My code is ${sharedCode('AB3DEF7H9K')}. See you on 12-08.`;
  expect(readCode(message, 'customer')).toEqual({ value: 'AB3DEF7H9K' });
});

const invisible = fc.constantFrom(
  ...'\u00ad\u200b\u200c\u200e\u200d\u202a\u202c\u2060\u2066\ufeff\ufe0f',
);

test('invisible pasted characters make no difference in any field', () => {
  const entries = {
    name: 'Caffè dell’Orso',
    address: 'Via Roma 1',
    city: 'Forlì',
    description: 'A garden.\nA cat.',
    phone: '0763 123456',
    website: 'example.it/menu',
    openingHours: '9–18',
    conditions: '',
    discountPercent: '15',
    closedUntil: '2027-08-15',
    timeZone: 'Europe/Rome',
    purchaseAmount: '€ 45,50',
    code: 'ab3d-ef7h 9k',
  };
  const [business, bill] = [businessForm('merchant', 'IT'), billForm('EUR')];
  const read = (typed) => [
    business.parse({ ...typed, category: 'cafe' }),
    bill.parse(typed),
    readCode(typed.code, 'customer'),
  ];
  const insertions = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(entries)), fc.nat(), invisible),
  );
  fc.assert(
    fc.property(insertions, (marks) => {
      const pasted = { ...entries };
      for (const [field, position, mark] of marks) {
        const at = position % (pasted[field].length + 1);
        pasted[field] = pasted[field].slice(0, at) + mark + pasted[field].slice(at);
      }
      expect(read(pasted)).toEqual(read(entries));
    }),
  );
});

test('a name of nothing but invisible characters is empty', () => {
  const blanks = fc.string({ unit: fc.oneof(invisible, fc.constantFrom(' ', '\u3164', '\u2800')) });
  fc.assert(
    fc.property(blanks, (name) => {
      expect(customerForm(null).safeParse({ name }).error.issues[0].params.code).toBe('required');
    }),
  );
});

test.each(['Chef 👩\u200d🍳', 'I ❤\ufe0f Roma', '1\ufe0f\u20e3', 'علی\u200cرضا'])(
  '%s keeps the joiners that shape it',
  (name) => expect(customerForm(null).parse({ name }).name).toBe(name),
);

const readWebsite = (typed) => merchantForm.shape.website.safeParse(typed).data;

test.each([
  ['www.example.it', 'https://www.example.it'],
  ['Example.IT/Menu?lang=de', 'https://example.it/Menu?lang=de'],
  ['HTTP://example.it:8080/', 'http://example.it:8080/'],
  ['https:/example.it.', 'https://example.it'],
  ['gasthof-müller.example', 'https://gasthof-müller.example'],
])('the website %j is %s', (typed, address) => {
  expect([typed, address].map(readWebsite)).toEqual([address, address]);
});

test('a website is a web address and nothing else', () => {
  const others = [
    'javascript:alert(1)',
    'ftp://example.it',
    'info@example.it',
    'my site.it',
    'example',
    'https://a.it@b.it',
  ];
  expect(others.filter(readWebsite)).toEqual([]);
});
