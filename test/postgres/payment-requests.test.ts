import { expect, test, vi } from 'vitest';

import { sendPaymentRequests } from '../../server/src/features/payment-requests/sender';
import {
  getRequestBatch,
  listRequestBatches,
  requestPayments,
  retryFailedRequests,
} from '../../server/src/features/payment-requests/service';
import { updateOperator, updateSettings } from '../../server/src/features/settings/service';
import { startApi } from '../support/api';
import { ok } from '../support/client';
import { backOffice, csvRows, saveBilling, threeMonths } from '../support/commission';
import { startSite } from '../support/processes';

const { api, town } = await startApi();
const site = await startSite();
const office = backOffice(api);

async function ask(shops, batchId = crypto.randomUUID()) {
  await requestPayments(office.context(), { batchId, merchantIds: shops.map(({ id }) => id) });
  return batchId;
}

/** Shops that each owe 1.00 for August, in September. */
async function debtors(length) {
  const { guest, host } = await town.scene();
  const shops = await Promise.all(Array.from({ length }, () => town.partnerOf(host)));
  for (const shop of shops) await town.register(shop, await town.activate(guest, shop));
  await api.travel('2027-09-01T10:00:00Z', ...shops);
  return shops;
}

const progress = (batchId) => getRequestBatch(office.context(), batchId);
const timesAsked = (shops) =>
  shops.map((shop) => api.mailTo(shop.email).filter((mail) => mail.attachments).length);

test('a request names the open past months and how to pay, with their vouchers attached', async () => {
  const { shop, voucher } = await threeMonths(api);
  await saveBilling(shop, { legalName: 'Ponte <b>& Figli</b>' });
  await updateSettings(office.context(), {
    howToPay: 'Bank transfer\nIBAN IT00 X000',
    taxNote: 'plus VAT',
  });
  await updateOperator(office.context(), { name: 'Pro Loco', email: 'help@town.example' });
  await Promise.all([office.pay(shop, '10'), office.credit(voucher, '=1+1')]);
  const batchId = await ask([shop]);
  expect(await progress(batchId)).toMatchObject({ total: 1, waiting: 1, sent: 0 });
  await api.sendPaymentRequests();

  const [mail] = api.mailTo('conti@ponte.example');
  expect(mail.subject).toBe('Ospiva commission: €9.25 to pay');
  expect(mail.text).toMatch(
    /€9.25 \(plus VAT\)[^]*January 2027[^]*2 vouchers × €0.75[^]*€4.75[^]*IBAN IT00/,
  );
  expect(mail.text).toContain('run by Pro Loco. For questions, write to help@town.example.');
  expect(mail.text).not.toMatch(/December|February/);
  expect(mail.html).toContain('Ponte &lt;b&gt;&amp; Figli');
  expect(csvRows(mail.attachments[0].content)).toMatchObject([
    { voucher_id: voucher.id, credited: '0.75', credit_reason: "'=1+1" },
    { credited: '0.00' },
    { month: '2027-01', commission: '12.50' },
  ]);
  expect((await progress(batchId)).requests).toMatchObject([
    {
      name: 'Trattoria del Ponte',
      status: 'sent',
      amountCents: 925,
      sentAt: api.now().toISOString(),
    },
  ]);
  expect((await listRequestBatches(office.context()))[0]).toMatchObject({ id: batchId, sent: 1 });
});

test('nobody is mailed twice by a double click, a second administrator or several senders', async () => {
  const shops = await debtors(6);
  const batchId = crypto.randomUUID();
  await Promise.all([ask(shops, batchId), ask(shops, batchId)]);
  await expect(ask(shops)).rejects.toMatchObject({ code: 'nothing_to_request' });
  await Promise.all([1, 2, 3].map(() => api.sendPaymentRequests()));
  await ask(shops, batchId);
  await api.sendPaymentRequests();
  expect(timesAsked(shops)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('a retry goes only to those that failed, still owe, and were not asked since', async () => {
  const shops = await debtors(4);
  const [reached, , paidSince, askedSince] = shops;
  const batchId = await ask(shops);
  const send = async (mail) => {
    if (mail.to !== reached.email) throw new Error('Mailbox busy');
    api.mails.push(mail);
  };
  await sendPaymentRequests({ ...api, clock: api.now, mailer: { send }, log: { warn: vi.fn() } });
  expect(await progress(batchId)).toMatchObject({ sent: 1, failed: 3, waiting: 0 });

  await Promise.all([office.pay(paidSince, '1'), ask([askedSince])]);
  await Promise.all([1, 2].map(() => retryFailedRequests(office.context(), batchId)));
  await api.sendPaymentRequests();
  expect(timesAsked(shops)).toEqual([1, 1, 0, 1]);
  expect(await progress(batchId)).toMatchObject({ sent: 2, failed: 0, skipped: 2 });
});

test('a deleted debtor is asked at the address that it signed in with', async () => {
  const [shop] = await debtors(1);
  await saveBilling(shop, { email: 'nobody@nowhere.example' });
  await ok(shop.delete('/me'));
  await ask([shop]);
  await api.sendPaymentRequests();
  expect(timesAsked([shop])).toEqual([1]);
});

test('servers that start later finish the queue, and leave an email that may have gone', async () => {
  const shops = await debtors(5);
  const batchId = await ask(shops);
  // As a process leaves it that died while sending. Built servers go by the real clock.
  const abandoned = await api.database.paymentRequests.claimNext(new Date(0));
  const ids = shops.map(({ id }) => id);
  await api.knex('commission_totals').whereIn('merchant_id', ids).update({ month: '2020-08' });

  const servers = await Promise.all(
    [1, 2].map(() => site.startServer({ DATABASE_URL: api.databaseUrl })),
  );
  await expect.poll(() => progress(batchId), { timeout: 30_000 }).toMatchObject({ waiting: 0 });
  const { requests, sent } = await progress(batchId);
  expect(sent).toBe(4);
  expect(requests.filter(({ status }) => status === 'failed')).toMatchObject([
    { merchantId: abandoned.merchantId },
  ]);
  expect(await Promise.all(servers.map((server) => server.stop('SIGTERM')))).toEqual([0, 0]);
});
