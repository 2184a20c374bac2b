import { addDays, formatCents } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { AdminContext } from '../../server/src/context';
import { readAccount } from '../../server/src/features/commission/account';
import type { AccountRecord } from '../../server/src/features/commission/records';
import type { Debtor } from '../../server/src/features/debtors/records';
import { creditVoucher, recordPayment } from '../../server/src/features/ledger/service';
import { updateSettings } from '../../server/src/features/settings/service';
import { monthIn } from '../../server/src/zones';

type Shop = Debtor & AccountRecord;

/** Made up, with correct check digits. There is one too few, so that a shop lacks its details. */
const TAX_NUMBERS = ['12345670017', '12345670025', '12345670033', '12345670041'];

function saveBilling({ db }: AdminContext, shop: Shop, taxNumber: string): Promise<void> {
  return db.billing.save(shop.merchantId, {
    legalName: `${shop.name} S.r.l.`,
    taxNumber,
    address: shop.address.replace(/, [^,]*$/, ''),
    postcode: '05018',
    city: 'Orvieto',
    country: 'IT',
    email: shop.email ?? '',
    eInvoiceAddress: '0000000',
  });
}

/** Pays each month early in the next, but for the last `unpaid` of those that have ended. */
async function payMonths(office: AdminContext, shop: Shop, unpaid: number): Promise<void> {
  const ended = shop.months.filter(({ month }) => month < monthIn(office.now, shop.timeZone));
  for (const { month, openCents } of ended.slice(unpaid).reverse()) {
    await recordPayment(office, {
      id: newId(),
      merchantId: shop.merchantId,
      amount: formatCents(openCents),
      paidOn: addDays(`${month}-01`, 38),
      note: 'Bank transfer',
    });
  }
}

async function creditRefund(office: AdminContext, { merchantId, months }: Shop): Promise<void> {
  const [sale] = await office.db.commission.listVoucherLines(
    [merchantId],
    months.at(-1)?.month ?? '',
  );
  if (!sale) return;
  await creditVoucher(office, { id: newId(), voucherId: sale.voucherId, reason: 'Sale refunded' });
}

/** After the season: billing details, payments, a credit, and a shop that has fallen behind. */
export async function keepBooks(office: AdminContext): Promise<void> {
  await updateSettings(office, {
    taxNote: 'plus VAT',
    howToPay: 'Bank transfer within 30 days\nIBAN IT00 X000 0000 0000 0000 0000 000',
  });
  const shops: Shop[] = [];
  for (const debtor of await office.db.debtorsAdmin.list()) {
    shops.push({ ...debtor, ...(await readAccount(office.db, debtor.merchantId)) });
  }
  const busiestFirst = shops
    .filter(({ balanceCents }) => balanceCents > 0)
    .sort((a, b) => b.balanceCents - a.balanceCents);
  for (const [index, shop] of busiestFirst.entries()) {
    const taxNumber = TAX_NUMBERS[index];
    if (taxNumber) await saveBilling(office, shop, taxNumber);
    await payMonths(office, shop, taxNumber ? 1 : 4);
    if (index === 0) await creditRefund(office, shop);
  }
}
