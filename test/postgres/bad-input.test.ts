import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcome, withKey } from '../support/client';
import { sampleCall, sendCall } from '../support/sample-calls';

const { api, town } = await startApi();

const NUL = 'a\0b';
const WRONG_ANYWHERE = [{ a: 1 }, ['x'], true, NUL, '\ud800', 'x'.repeat(1001), 1e21];
const IMPOSSIBLE_DAYS = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '15/08/2027',
  '2027-08-15T10:00Z',
  '',
];
const WRONG_FOR = {
  arrival: IMPOSSIBLE_DAYS,
  departure: IMPOSSIBLE_DAYS,
  name: ['', ' ', 'n'.repeat(101), null],
  city: ['c'.repeat(101)],
  address: ['a'.repeat(201)],
  message: ['m'.repeat(501)],
  email: ['anna', 'a@b.it\nBcc: c@d.it', 'a@b.it, c@d.it'],
  discountPercent: [0, 51, 9.5],
  purchaseAmount: [0, -1, 10_000.01, 0.001, 'NaN', null],
  merchantId: ['42', crypto.randomUUID()],
  timeZone: ['Rome', '+02:00'],
};

const id = crypto.randomUUID();
const cursors = [
  {},
  [],
  7,
  [NUL, id],
  [false, NUL, id],
  [2 ** 40, id],
  ['2027-02-30', id],
  ['0000-01-01T00:00:00Z', id],
];
const WRONG_IN_QUERY = {
  cursor: ['!', ...cursors.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'))],
  limit: ['0', '1001', '1.5', '-1'],
  month: ['2027-13', '2027'],
  q: ['q'.repeat(101)],
};

/** The route's sample request, spoiled in one way at a time: a description, the call, its headers. */
function* spoilings(name, call) {
  const { params, query, body, method, access } = ROUTES[name];
  for (const wrong of params && name !== 'getWriteStatus'
    ? ['42', 'null', '%00', '%E0%A4%A', `${call.id}0`, id]
    : []) {
    yield [`id ${wrong}`, { ...call, id: wrong }];
  }
  for (const field of Object.keys(query?.shape ?? {})) {
    for (const wrong of [NUL, ...(WRONG_IN_QUERY[field] ?? [])]) {
      yield [`?${field}=${wrong}`, { ...call, query: { ...call.query, [field]: wrong } }];
    }
    yield [`?${field} twice`, { ...call, query: `${field}=1&${field}=2` }];
  }
  if (body) {
    for (const field of Object.keys(call.body)) {
      for (const wrong of [...WRONG_ANYWHERE, ...(WRONG_FOR[field] ?? [])]) {
        yield [
          `${field}: ${JSON.stringify(wrong)}`,
          { ...call, body: { ...call.body, [field]: wrong } },
        ];
      }
    }
    for (const text of ['{"a":', '[]', 'null', '"text"'])
      yield [`body ${text}`, { ...call, body: text }];
    yield ['65 KB', { ...call, body: { ...call.body, padding: 'x'.repeat(65 * 1024) } }];
    yield ['bad gzip', call, { 'Content-Encoding': 'gzip' }];
    yield ['not declared as JSON', call, { 'Content-Type': 'text/plain' }];
  }
  if (ROUTES[name].upload) {
    yield [
      'cut-off upload',
      { ...call, body: '--x\r\n' },
      { 'Content-Type': 'multipart/form-data; boundary=x' },
    ];
  }
  if (method !== 'get' && access !== 'anyone') yield ['long key', call, withKey('k'.repeat(256))];
}

/** The dump's rows, without the count of unknown codes and the lines that pg_dump varies. */
const storedRows = () =>
  api.everythingStored().replace(/^(\\(un)?restrict |unknownCodes:).*\n/gm, '');

const withInput = Object.keys(ROUTES).filter((name) => !spoilings(name, { body: {} }).next().done);

test.each(withInput)(
  '%s refuses bad input with a named cause, and stores nothing',
  async (name) => {
    const sample = await sampleCall(town, name);
    const before = storedRows();
    const mishandled = [];
    for (const [how, call, headers] of spoilings(name, sample)) {
      const { status, body } = await sendCall(call.by ?? api.anyone, name, call, headers);
      if (status < 400 || status > 499 || !body.code || !body.message)
        mishandled.push(`${how.slice(0, 60)} → ${status}`);
    }
    expect(mishandled).toEqual([]);
    expect(storedRows()).toBe(before);
  },
);

test('a refusal names the field, the limit or the fault', async () => {
  const guest = await town.customer();
  const message = async (body) => (await guest.patch('/me', body)).body.message;
  expect(await message({ name: 7 })).toBe('Check name: Expected a value of type string');
  expect(await message({ name: 'n'.repeat(101) })).toBe('Check name: Use at most 100 characters');
  expect(await message({ name: 'n'.repeat(70_000) })).toBe('The request is larger than 64 KB');
  expect(await message('{')).toBe('The request could not be read: the body is not a JSON object');
  expect(await outcome(guest.get('/nowhere'))).toBe('404 not_found');
});

test('the longest allowed texts are stored whole, in any script', async () => {
  for (const letter of ['🙂', 'ﷺ', '1 ', '한']) {
    const fill = (length) => [...letter.repeat(length)].slice(0, length - 1).join('') + '.';
    const texts = { name: fill(100), city: fill(100), address: fill(200), description: fill(1000) };
    expect((await town.host(texts)).business).toMatchObject(texts);
  }
});
