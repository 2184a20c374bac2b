import { COUNTRIES, LANGUAGES, type Billing, type Language } from '@ospiva/contract';

import { saveBilling } from './service';
import type { Handlers } from '../../http/handler';
import { assertOwnBusiness } from '../businesses/service';

const NO_DETAILS: Billing = {
  legalName: null,
  taxNumber: null,
  address: null,
  postcode: null,
  city: null,
  country: null,
  email: null,
  eInvoiceAddress: null,
};

// The server names the countries because Hermes has no Intl.DisplayNames.
function countriesIn(language: Language): { code: string; name: string }[] {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return COUNTRIES.map((code) => ({ code, name: names.of(code) ?? code })).sort((a, b) =>
    compare(a.name, b.name),
  );
}

const COUNTRY_LISTS = new Map(LANGUAGES.map((language) => [language, countriesIn(language)]));

export const billingHandlers = {
  async getBilling(context, { params }) {
    assertOwnBusiness(context, params.id);
    return (await context.db.billing.find(params.id)) ?? NO_DETAILS;
  },

  async saveBilling(context, { params, body }) {
    assertOwnBusiness(context, params.id);
    return saveBilling(context, body);
  },

  listCountries: async (_context, { query }) => ({
    items: COUNTRY_LISTS.get(query.language) ?? [],
    nextCursor: null,
  }),
} satisfies Partial<Handlers>;
