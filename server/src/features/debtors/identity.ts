import { CLOSED_BUSINESS_NAME } from '@ospiva/contract';

import type { Debtor, FormerIdentity, Identity } from './records';

export function fullAddress({ address, city }: { address: string; city: string }): string {
  return `${address}, ${city}`;
}

/**
 * A deleted merchant goes by the details of its last voucher, whatever it called itself afterwards.
 * If it had no billing details then, the first that it gave later stand in.
 */
export function lastTradingIdentity(history: FormerIdentity[]): Identity {
  const lastUsed = history.findIndex(({ voucherCount }) => voucherCount > 0);
  const sinceThen = history.slice(0, lastUsed + 1).reverse();
  return {
    name: sinceThen[0]?.name ?? CLOSED_BUSINESS_NAME,
    address: sinceThen[0]?.address ?? '',
    billing: sinceThen.find(({ billing }) => billing)?.billing ?? null,
  };
}

function particulars({ name, address, billing }: Identity): string[] {
  return billing
    ? [name, address, billing.legalName, billing.taxNumber, fullAddress(billing)]
    : [name, address];
}

/** The other names, addresses and tax numbers under which a merchant registered vouchers. */
export function aliasesOf(debtor: Debtor): string[] {
  const shown = particulars(debtor);
  const used = debtor.history.filter(({ voucherCount }) => voucherCount > 0).flatMap(particulars);
  return [...new Set(used)].filter((text) => !shown.includes(text));
}
