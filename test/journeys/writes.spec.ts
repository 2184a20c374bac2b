import { ROUTES } from '@ospiva/contract';

import { expect, test } from './support/fixtures';
import { cutLinkAt, isCallTo } from './support/link';
import { cases as accounts } from './writes/accounts';
import { cases as agreements } from './writes/agreements';
import { cases as commission } from './writes/commission';
import { cases as listings } from './writes/listings';
import { cases as reports } from './writes/reports';
import { cases as stays } from './writes/stays';
import { cases as vouchers } from './writes/vouchers';

/**
 * A case brings a phone to the last tap before its write, and returns:
 * - `phone`, and `send`, which makes that tap;
 * - `happened`, which says whether the database has the write;
 * - `kept`, if something was entered, which checks that it is still there;
 * - `done`, which checks that the screen shows what the database has;
 * - `needsRetry`, if no read can tell the outcome.
 * For a route that is no write of the user's, the case is a sentence that says why.
 */
const CASES = {
  ...accounts,
  ...agreements,
  ...commission,
  ...listings,
  ...reports,
  ...stays,
  ...vouchers,
};

const WRITES = Object.keys(ROUTES).filter((name) => ROUTES[name].method !== 'get');

test('every route that writes has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(WRITES.toSorted());
});

for (const name of WRITES.filter((each) => typeof CASES[each] === 'function')) {
  test(`${name}: not sent, then sent with the reply lost`, async ({ server, town, phoneOf }) => {
    const { phone, send, happened, kept, done, needsRetry } = await CASES[name]({
      server,
      town,
      phoneOf,
    });
    const keysSent = () =>
      phone.requests
        .filter((request) => isCallTo(name, request))
        .map((request) => request.headers()['idempotency-key']);
    const sentBefore = keysSent().length;

    await phone.context.setOffline(true);
    await send();
    await phone.see("You're offline");
    await expect(phone.text('Not confirmed yet')).toHaveCount(0);
    await phone.context.setOffline(false);
    await expect(phone.text("You're offline")).toHaveCount(0);
    await kept?.();
    expect(keysSent()).toHaveLength(sentBefore);
    expect(await happened()).toBe(false);

    const mend = await cutLinkAt(phone, name);
    await send();
    await phone.see('Not confirmed yet');
    await expect.poll(happened).toBe(true);
    await kept?.();
    await phone.tap(/^(Retry|Try again)$/);
    await expect.poll(() => keysSent().length).toBe(sentBefore + 2);
    await phone.see('Not confirmed yet');

    await mend();
    if (needsRetry) await phone.tap(/^(Retry|Try again)$/);
    await done();
    const [key, ...retries] = keysSent().slice(sentBefore);
    expect(retries).toEqual(needsRetry ? [key, key] : [key]);
  });
}
