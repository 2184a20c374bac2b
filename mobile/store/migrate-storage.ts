import type {
  Business,
  BusinessLabel,
  BusinessVoucher,
  Home,
  OwnVoucher,
  Stay,
  User,
} from '@ospiva/contract';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import dayjs from 'dayjs';

import { STORAGE_KEYS } from '@/constants/storage';
import type { Device } from '@/services/device/types';

import { STORED_OFFLINE } from './offline-cache';

// Each of these takes a record as release 1.0.0 stored it, and adds the fields that it lacks.

const NEW_IN_SUMMARY = { coverUrl: null, closedUntil: null, verified: false };

const user = (old: User): User => ({ ...old, isStaff: false });
const label = (old: BusinessLabel): BusinessLabel => ({ ...old, category: null });

const business = (old: Business): Business => ({
  ...old,
  ...NEW_IN_SUMMARY,
  phone: null,
  website: null,
  openingHours: null,
  conditions: null,
});

// The accommodation's zone was not stored, and a guest's phone is usually in it.
const stay = (old: Stay): Stay => ({
  ...old,
  startsAt: dayjs(old.arrival).toISOString(),
  endsAt: dayjs(old.departure).endOf('day').toISOString(),
  checkedInBy: null,
  accommodation: label(old.accommodation),
});

const ownVoucher = (old: OwnVoucher): OwnVoucher => ({
  ...old,
  conditions: null,
  merchant: { ...old.merchant, ...NEW_IN_SUMMARY, lat: null, lng: null, active: true },
});

const sale = (old: BusinessVoucher): BusinessVoucher => ({
  ...old,
  conditions: null,
  registeredBy: null,
  merchant: label(old.merchant),
  accommodation: label(old.accommodation),
});

function home(old: Extract<Home, { view: Home['role'] }>): Home {
  switch (old.role) {
    case 'customer':
      return {
        ...old,
        view: old.role,
        user: user(old.user),
        activeStays: old.activeStays.map(stay),
        nextStay: old.nextStay && stay(old.nextStay),
        latestCheckIn: old.latestCheckIn && stay(old.latestCheckIn),
        activeVoucher: old.activeVoucher && ownVoucher(old.activeVoucher),
      };
    case 'accommodation':
      return {
        ...old,
        view: old.role,
        user: user(old.user),
        business: business(old.business),
        arrivals: [],
        departures: [],
      };
    case 'merchant':
      return {
        ...old,
        view: old.role,
        user: user(old.user),
        business: business(old.business),
        // What that release showed as owed.
        balance: old.commissionOwed,
        hasBillingDetails: true,
        salesThisMonth: '0.00',
        latestVouchers: old.latestVouchers.map(sale),
      };
  }
}

function cache(old: PersistedClient): PersistedClient {
  const queries = old.clientState.queries.map((query) => ({
    ...query,
    meta: STORED_OFFLINE.meta,
    state: { ...query.state, data: home(query.state.data as Parameters<typeof home>[0]) },
  }));
  return { ...old, clientState: { ...old.clientState, queries } };
}

const MIGRATIONS = [
  { from: 'ospiva.v1.cache', to: STORAGE_KEYS.cache, convert: cache },
  {
    from: 'ospiva.v1.user',
    to: STORAGE_KEYS.user,
    convert: (old: User | null) => old && user(old),
  },
];

/** An old key goes only once its new one is written, so a launch that is cut short loses nothing. */
export async function migrateStorage({ cacheStorage, crashReporter }: Device): Promise<void> {
  for (const { from, to, convert } of MIGRATIONS) {
    const old = await cacheStorage.getItem(from);
    if (old === null) continue;
    try {
      await cacheStorage.setItem(to, JSON.stringify(convert(JSON.parse(old))));
    } catch (error) {
      crashReporter.report(error as Error);
    }
    await cacheStorage.removeItem(from);
  }
}
