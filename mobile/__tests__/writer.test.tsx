import * as fc from 'fast-check';

import { ApiError, localFailure } from '@/services/api/failure';
import { createTransport } from '@/services/api/transport';
import { Attempts } from '@/store/attempts';
import { createQueryClient } from '@/store/query-client';
import { Writer } from '@/store/writer';

import { serverThatIs } from './support/broken-server';
import { deviceOf } from './support/launch';
import '../../test/support/seeded';

const SALE = { route: 'registerVoucher', subject: 'voucher' };
const billOf = (purchaseAmount) => ({ params: { id: 'voucher' }, body: { purchaseAmount } });

/** A till whose server registers one voucher once, over a link that the test sets. */
function openTill() {
  const { cacheStorage } = deviceOf();
  const till = { link: 'up', sale: null };
  const call = async (name, { params, body, idempotencyKey }) => {
    if (till.link === 'offline') throw localFailure('offline', 'unsent');
    if (name === SALE.route && till.link !== 'loses requests')
      till.sale ??= { ...body, idempotencyKey };
    if (till.link !== 'up') throw localFailure('offline', 'unconfirmed');
    if (name === 'getWriteStatus')
      return { recordId: till.sale?.idempotencyKey === params.id ? 'voucher' : null };
    if (till.sale.idempotencyKey === idempotencyKey) return till.sale;
    throw new ApiError({ code: 'voucher_already_registered' }, 'refused');
  };
  till.start = async () => {
    till.attempts = new Attempts(cacheStorage);
    till.queryClient = createQueryClient(till.attempts);
    await till.attempts.restore();
    till.writer = new Writer(
      { ...till, api: { call } },
      {
        route: SALE.route,
        changes: ['getHome'],
        stored: 'untilDismissed',
        readResult: async () => till.sale,
      },
    );
    return till;
  };
  till.confirm = (amount) => till.writer.send(SALE.subject, billOf(amount));
  return till.start();
}

afterEach(() => jest.useRealTimers());

test('whatever the link and the cashier do, the phone never claims what is not so', async () => {
  jest.useFakeTimers();
  const seen = new Set();
  const link = fc.constantFrom('up', 'offline', 'loses requests', 'loses replies');
  const action = fc.constantFrom('45.00', '54.00', 'read', 'wait', 'restart');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(link, action)), async (steps) => {
      const till = await openTill();
      const attempt = () => till.attempts.find(SALE);
      const actions = {
        read: () =>
          attempt()?.status === 'unconfirmed' && till.writer.settle(attempt()).catch(() => null),
        wait: () => jest.advanceTimersByTime(11_000),
        restart: till.start,
      };
      for (const [state, name] of steps) {
        till.link = state;
        await (actions[name] ?? till.confirm)(name);
        seen.add(`${attempt()?.status}, ${till.sale ? 'registered' : 'not registered'}`);
        if (attempt()?.status === 'done') {
          return attempt().request.body.purchaseAmount === till.sale.purchaseAmount;
        }
      }
    }),
  );
  expect([...seen].sort()).toEqual([
    'done, registered',
    'unconfirmed, not registered',
    'unconfirmed, registered',
    'undefined, not registered',
    'unsent, not registered',
  ]);
});

test('a write puts only the reads that it names out of date', async () => {
  const { confirm, queryClient } = await openTill();
  const keys = [['getHome'], ['listAgreements']];
  keys.forEach((key) => queryClient.setQueryData(key, {}));
  await confirm('45.00');
  expect(keys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([true, false]);
  queryClient.clear();
});

test('a reply that comes after a sign-out leaves nothing for the next account', async () => {
  const till = await openTill();
  await Promise.all([till.confirm('45.00'), till.attempts.clear()]);
  await till.start();
  expect(till.attempts.store.getState()).toEqual([]);
});

test('on a line that has just failed, a write is certainly unsent', async () => {
  const send = createTransport(await serverThatIs('cut off'));
  const write = () => send(SALE.route, { ...billOf('45.00'), idempotencyKey: 'key' });
  await expect(write()).rejects.toMatchObject({ outcome: 'unconfirmed' });
  await expect(write()).rejects.toMatchObject({ outcome: 'unsent' });
});
