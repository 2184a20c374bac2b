import deAccounts from './de/accounts.json';
import deAgreements from './de/agreements.json';
import deCommission from './de/commission.json';
import deListings from './de/listings.json';
import deOffice from './de/office.json';
import deSupport from './de/support.json';
import enAccounts from './en/accounts.json';
import enAgreements from './en/agreements.json';
import enCommission from './en/commission.json';
import enListings from './en/listings.json';
import enOffice from './en/office.json';
import enSupport from './en/support.json';
import itAccounts from './it/accounts.json';
import itAgreements from './it/agreements.json';
import itCommission from './it/commission.json';
import itListings from './it/listings.json';
import itOffice from './it/office.json';
import itSupport from './it/support.json';

type Merged<Parts> = Parts extends [infer First, ...infer Rest] ? First & Merged<Rest> : unknown;

function merge<Parts extends object[]>(...parts: Parts): Merged<Parts> {
  const sections: Record<string, object> = {};
  for (const [name, texts] of parts.flatMap(Object.entries)) {
    sections[name] = { ...sections[name], ...texts };
  }
  return sections as Merged<Parts>;
}

export const en = merge(enAccounts, enAgreements, enCommission, enListings, enOffice, enSupport);
export const it = merge(itAccounts, itAgreements, itCommission, itListings, itOffice, itSupport);
export const de = merge(deAccounts, deAgreements, deCommission, deListings, deOffice, deSupport);
