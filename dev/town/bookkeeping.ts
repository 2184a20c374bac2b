import { addDays, formatCents } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { AdminContext } from '../../server/src/context';
import type { MerchantBalance } from '../../server/src/features/balances/records';
import { listBalances } from '../../server/src/features/balances/service';
import { creditVoucher, recordPayment } from '../../server/src/features/ledger/service';
import { updateSettings } from '../../server/src/features/settings/service';
import { monthIn } from '../../server/src/zones';

/** Made up, with correct check digits. There is one too few, so that a shop lacks its details. */
const TAX_NUMBERS = ['12345670017', '12345670025', '12345670033', '12345670041'];

function saveBilling(
  { db }: AdminContext,
  shop: MerchantBalance,
  taxNumber: string,
): Promise<void> {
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
async function payMonths(
  office: AdminContext,
  shop: MerchantBalance,
  unpaid: number,
): Promise<void> {
  const ended = shop.openMonths.filter(({ month }) => month < monthIn(office.now, shop.timeZone));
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

async function creditRefund(
  office: AdminContext,
  { merchantId, openSince }: MerchantBalance,
): Promise<void> {
  const [sale] = await office.db.commission.listVoucherLines([merchantId], openSince ?? '');
  if (!sale) return;
  await creditVoucher(office, { id: newId(), voucherId: sale.voucherId, reason: 'Sale refunded' });
}

/** After the season: billing details, payments, a credit, and a shop that has fallen behind. */
export async function keepBooks(office: AdminContext): Promise<void> {
  await updateSettings(office, {
    taxNote: 'plus VAT',
    howToPay: 'Bank transfer within 30 days\nIBAN IT00 X000 0000 0000 0000 0000 000',
  });
  const busiestFirst = (await listBalances(office))
    .filter(({ balanceCents }) => balanceCents > 0)
    .sort((a, b) => b.balanceCents - a.balanceCents);
  for (const [index, shop] of busiestFirst.entries()) {
    const taxNumber = TAX_NUMBERS[index];
    if (taxNumber) await saveBilling(office, shop, taxNumber);
    await payMonths(office, shop, taxNumber ? 1 : 4);
    if (index === 0) await creditRefund(office, shop);
  }
}
