import { expect, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { signInSteps } from '../support/sessions';
import { ownNetwork } from '../support/town';

const { api, town } = await startApi();
const { askCode, tryCode } = signInSteps(api);

test('the code is in the subject and the body, and in no reply or stored row', async () => {
  const email = town.newEmail();
  expect(await askCode(email)).toEqual({ status: 204, body: '' });
  const code = await town.lastCode(email);
  const [{ text, html }] = api.mailTo(email);
  expect(text).toContain(code);
  expect(html).toContain(code);
  expect(api.everythingStored()).not.toMatch(new RegExp(`\\b${code}\\b`));

  const session = await ok(tryCode(email, `${code.slice(0, 3)} ${code.slice(3)}`));
  expect(session.user).toBeNull();
  expect(api.everythingStored()).not.toContain(session.accessToken);
  expect(api.everythingStored()).not.toContain(session.refreshToken);
});

test('the email comes in the language asked for', async () => {
  const email = town.newEmail();
  await api.anyone.post('/auth/code', { email, language: 'it' });
  expect(api.mailTo(email)[0].subject).toMatch(/^\d{6} è il tuo codice/);
});

test('an address is one account whatever its case, and asking reveals no account', async () => {
  const guest = await town.customer();
  const typed = `  ${guest.email.toUpperCase()} `;
  expect(await askCode(typed)).toEqual(await askCode(town.newEmail()));
  const { user } = await ok(tryCode(typed, await town.lastCode(guest.email)));
  expect(user).toEqual(guest.user);
});

test('a code works once', async () => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  expect(await outcome(tryCode(email, code))).toBe('200');
  expect(await outcome(tryCode(email, code))).toBe('401 wrong_sign_in_code');
});

test.each([
  [9.9, '200'],
  [10, '401 wrong_sign_in_code'],
])('after %d minutes a code gives %s', async (minutes, expected) => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  await api.wait(minutes);
  expect(await outcome(tryCode(email, code))).toBe(expected);
});

test.each([
  ['b&b.roma@example.it', '\u200eB&B.Roma@Example.it\u00a0'],
  ['info@xn--gasthof-mller-4ob.example', 'Info@Gasthof-Müller.example'],
  ["o'brien@example.ie", 'O’Brien@example. ie'],
])('%s gets a code and is one account with %s', async (stored, typed) => {
  await ok(askCode(typed));
  await ok(tryCode(stored, await town.lastCode(stored)));
  const { user } = await ok(
    (await town.signIn(stored)).post('/me', { role: 'customer', name: 'Jo' }),
  );
  expect((await ok(tryCode(typed, await town.requestCode(stored)))).user).toEqual(user);
});

test.each([true, false])(
  'the first code survives a second request (mail works: %s)',
  async (works) => {
    const email = town.newEmail();
    const first = await town.requestCode(email);
    api.mailWorks = works;
    await askCode(email);
    expect(await outcome(tryCode(email, first))).toBe('200');
  },
);

test('a code whose email was reported as failed works if it arrives after all', async () => {
  const email = town.newEmail();
  const failLate = (mail) => {
    Array.prototype.push.call(api.mails, mail);
    throw new Error('The mail server took it and never said so');
  };
  vi.spyOn(api.mails, 'push').mockImplementationOnce(failLate);
  expect(await outcome(askCode(email))).toBe('503 sign_in_code_not_sent');
  expect(await outcome(tryCode(email, await town.lastCode(email)))).toBe('200');
});

test.each([
  [8.9, '200'],
  [9, '401 wrong_sign_in_code'],
])(
  'a code is sent again until its 20th minute; %d minutes after its 21st it gives %s',
  async (minutes, expected) => {
    const email = town.newEmail();
    const first = await town.requestCode(email);
    for (const gap of [9, 9, 2]) {
      await api.wait(gap);
      expect(await town.requestCode(email)).toBe(first);
    }
    await api.wait(1);
    const second = await town.requestCode(email);
    await api.wait(minutes);
    expect(await outcome(tryCode(email, first))).toBe(expected);
    expect(await outcome(tryCode(email, second))).toBe('200');
  },
);

test('requests that arrive together all get the same code', async () => {
  const email = town.newEmail();
  await Promise.all(Array.from({ length: 20 }, () => ok(askCode(email))));
  expect(new Set(api.mailTo(email).map(({ subject }) => subject)).size).toBe(1);
  expect(api.mailTo(email)[0].urgent).toBe(true);
});

test('a code that could not be sent is reported, and can be asked for again', async () => {
  const [email, network] = [town.newEmail(), ownNetwork()];
  api.mailWorks = false;
  for (let count = 0; count < 6; count++) {
    expect(await outcome(askCode(email, network))).toBe('503 sign_in_code_not_sent');
  }
  api.mailWorks = true;
  expect(await outcome(askCode(email, network))).toBe('204');
});

test('an address that the mail server rejects is blamed on its spelling', async () => {
  expect(await askCode('anna@gmail.invalid')).toMatchObject({
    status: 400,
    body: {
      code: 'email_rejected',
      fields: { email: expect.stringContaining('Check how it is spelt') },
    },
  });
});
