import deAccounts from './de/accounts.json';
import deAgreements from './de/agreements.json';
import deCommission from './de/commission.json';
import deCommon from './de/common.json';
import deListings from './de/listings.json';
import dePermissions from './de/permissions.json';
import deSupport from './de/support.json';
import deVouchers from './de/vouchers.json';
import enAccounts from './en/accounts.json';
import enAgreements from './en/agreements.json';
import enCommission from './en/commission.json';
import enCommon from './en/common.json';
import enListings from './en/listings.json';
import enPermissions from './en/permissions.json';
import enSupport from './en/support.json';
import enVouchers from './en/vouchers.json';
import itAccounts from './it/accounts.json';
import itAgreements from './it/agreements.json';
import itCommission from './it/commission.json';
import itCommon from './it/common.json';
import itListings from './it/listings.json';
import itPermissions from './it/permissions.json';
import itSupport from './it/support.json';
import itVouchers from './it/vouchers.json';

type Merged<Parts> = Parts extends [infer First, ...infer Rest] ? First & Merged<Rest> : unknown;

function merge<Parts extends object[]>(...parts: Parts): Merged<Parts> {
  const sections: Record<string, object> = {};
  for (const [name, texts] of parts.flatMap(Object.entries)) {
    sections[name] = { ...sections[name], ...texts };
  }
  return sections as Merged<Parts>;
}

export const en = merge(
  enCommon,
  enVouchers,
  enAccounts,
  enListings,
  enCommission,
  enAgreements,
  enSupport,
  enPermissions,
);
export const it = merge(
  itCommon,
  itVouchers,
  itAccounts,
  itListings,
  itCommission,
  itAgreements,
  itSupport,
  itPermissions,
);
export const de = merge(
  deCommon,
  deVouchers,
  deAccounts,
  deListings,
  deCommission,
  deAgreements,
  deSupport,
  dePermissions,
);
