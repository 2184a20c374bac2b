import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';

const { town } = await startApi();

const report = (by, business, fields = {}, headers = {}) =>
  by.post(`/businesses/${business.id}/reports`, { reason: 'It is not there', ...fields }, headers);

test('a report needs a reason, and a business that exists', async () => {
  const { guest, shop, host } = await town.scene();
  expect((await report(guest, shop, { reason: ' \n' })).body.fields).toEqual({
    reason: 'This is required',
  });
  expect((await report(guest, shop, { reason: 'x'.repeat(501) })).body.fields).toEqual({
    reason: 'Use at most 500 characters',
  });
  await ok(shop.delete('/me'));
  expect(await outcome(report(guest, shop))).toBe('404 not_found');
  expect(await outcome(report(guest, host))).toBe('201');
});

test('only the merchant that got an invitation can report it, against the host that sent it', async () => {
  const { guest, host, shop, agreement } = await town.scene();
  const invitation = { agreementId: agreement.id };
  for (const [by, against] of [
    [guest, host],
    [await town.merchant(), host],
    [host, shop],
    [shop, await town.host()],
  ]) {
    expect(await outcome(report(by, against, invitation))).toBe('404 not_found');
  }
  expect(await outcome(report(shop, host, invitation))).toBe('201');
});

test('the limit is 20 a day, counting neither refusals nor retries', async () => {
  const { guest, host, shop } = await town.scene();
  await report(guest, { id: crypto.randomUUID() });
  const key = withKey();
  const first = await ok(report(guest, shop, {}, key));
  expect(await ok(report(guest, shop, {}, key))).toEqual(first);
  for (let count = 1; count < 20; count++) await ok(report(guest, shop));

  expect(await report(guest, shop)).toMatchObject({
    status: 429,
    body: { message: 'The limit is 20 reports a day. Try again tomorrow.' },
  });
  expect(await ok(report(guest, shop, {}, key))).toEqual(first);
  expect(await outcome(report(host, shop))).toBe('201');
});
