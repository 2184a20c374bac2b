import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcome, withKey } from '../support/client';
import { sampleCall, sendCall } from '../support/sample-calls';

const { api, town } = await startApi();

const id = crypto.randomUUID();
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
  merchantId: ['42', id],
  timeZone: ['Rome', '+02:00'],
};

const cursorsOf = (...keys) =>
  keys.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
// In a list that is ordered by name, these would be names like any other.
const IMPOSSIBLE_DATE_CURSORS = cursorsOf(['2027-02-30', id], ['0000-01-01T00:00:00Z', id]);
const WRONG_IN_QUERY = {
  cursor: [
    '!',
    ...cursorsOf({}, [], 7, [NUL, id], [false, NUL, id], [2 ** 40, id]),
    ...IMPOSSIBLE_DATE_CURSORS,
  ],
  limit: ['0', '1001', '1.5', '-1'],
  month: ['2027-13', '2027'],
  q: ['q'.repeat(101)],
};

const MALFORMED = '400 malformed_request';
const invalid = (field) => `400 invalid_input ${field}`;

/** Values of the right type, which only the service behind the route can find wrong. */
function expectedFor(name, field, wrong) {
  if (typeof wrong !== 'string') return invalid(field);
  const isScanned = ['checkIn', 'lookUpVoucher', 'registerVoucher'].includes(name);
  if (isScanned && /code$/i.test(field)) return '422 not_an_ospiva_code';
  if (field === 'refreshToken') return '401 not_signed_in';
  if (wrong === 'Rome') return '400 invalid_time_zone timeZone';
  return wrong === id ? '404 not_found' : invalid(field);
}

function* spoiledPaths(name, call) {
  if (!ROUTES[name].params) return;
  const withId = (wrong, expected) => [`id ${wrong}`, expected, { ...call, id: wrong }];
  yield withId('%00', invalid('id'));
  yield withId('%E0%A4%A', MALFORMED);
  // Its id is an idempotency key, which can be any printable text.
  if (name === 'getWriteStatus') return;
  for (const wrong of ['42', 'null', `${call.id}0`]) yield withId(wrong, invalid('id'));
  yield withId(id, name === 'registerVoucher' ? '404 unknown_voucher_code' : '404 not_found');
}

function* spoiledQueries(name, call) {
  for (const field of Object.keys(ROUTES[name].query?.shape ?? {})) {
    const expected = field === 'cursor' ? '400 invalid_cursor' : invalid(field);
    for (const wrong of [NUL, ...(WRONG_IN_QUERY[field] ?? [])]) {
      if (name === 'listInvitableMerchants' && IMPOSSIBLE_DATE_CURSORS.includes(wrong)) continue;
      yield [`?${field}=${wrong}`, expected, { ...call, query: { ...call.query, [field]: wrong } }];
    }
    const query = `${new URLSearchParams(call.query)}&${field}=1&${field}=2`;
    yield [`?${field} twice`, invalid(field), { ...call, query }];
  }
}

function* spoiledBodies(name, call) {
  if (ROUTES[name].upload) {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };
    yield ['cut-off upload', MALFORMED, { ...call, body: '--x\r\n' }, headers];
  }
  if (!ROUTES[name].body) return;
  const withField = (field, value) => ({ ...call, body: { ...call.body, [field]: value } });
  for (const field of Object.keys(call.body)) {
    // A flag is the one thing that `true` is right for.
    const wrongs = WRONG_ANYWHERE.filter(
      (wrong) => wrong !== true || typeof call.body[field] !== 'boolean',
    );
    for (const wrong of [...wrongs, ...(WRONG_FOR[field] ?? [])]) {
      const how = `${field}: ${JSON.stringify(wrong)}`;
      yield [how, expectedFor(name, field, wrong), withField(field, wrong)];
    }
  }
  for (const body of ['{"a":', 'null', '"text"'])
    yield [`body ${body}`, MALFORMED, { ...call, body }];
  yield ['body []', invalid('body'), { ...call, body: '[]' }];
  yield ['65 KB', '413 body_too_large', withField('padding', 'x'.repeat(65 * 1024))];
  yield ['bad gzip', MALFORMED, call, { 'Content-Encoding': 'gzip' }];
  yield ['not declared as JSON', MALFORMED, call, { 'Content-Type': 'text/plain' }];
}

/** A request spoiled in one way at a time: how, the error that it must get, the call, its headers. */
function* spoilings(name, call) {
  yield* spoiledPaths(name, call);
  yield* spoiledQueries(name, call);
  yield* spoiledBodies(name, call);
  if (ROUTES[name].method !== 'get' && ROUTES[name].access !== 'anyone') {
    yield ['long key', '400 invalid_idempotency_key', call, withKey('k'.repeat(256))];
  }
}

/** The dump's rows, without the rate limits' counters and the lines that pg_dump varies. */
const storedRows = () =>
  api
    .everythingStored()
    .replace(/^COPY public\.rate_limits [^]*?^\\\.$/m, '')
    .replace(/^\\(un)?restrict .*\n/gm, '');

const withInput = Object.keys(ROUTES).filter((name) => !spoilings(name, { body: {} }).next().done);

test.each(withInput)(
  '%s refuses bad input with a named cause, and stores nothing',
  async (name) => {
    const sample = await sampleCall(town, name);
    const before = storedRows();
    const mishandled = [];
    for (const [how, expected, call, headers] of spoilings(name, sample)) {
      const { status, body } = await sendCall(call.by ?? api.anyone, name, call, headers);
      const got = [status, body.code, ...Object.keys(body.fields ?? {})].join(' ');
      if (got !== expected || !body.message) mishandled.push(`${how.slice(0, 60)} → ${got}`);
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
