import { formatPhone, type Business, type merchantForm } from '@ospiva/contract';
import { getCalendars } from 'expo-localization';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type BusinessEntries = z.input<typeof merchantForm>;

export type BusinessFormState = UseFormReturn<
  BusinessEntries,
  unknown,
  z.output<typeof merchantForm>
>;

/** The style of a field for a line or two. */
export const SHORT_NOTE = { minHeight: 72 };

/** What the form's fields hold when it opens. */
export function entriesOf(business: Partial<Business> = {}): DefaultValues<BusinessEntries> {
  return {
    name: business.name ?? '',
    address: business.address ?? '',
    city: business.city ?? '',
    description: business.description ?? '',
    phone: formatPhone(business.phone ?? ''),
    website: business.website ?? '',
    openingHours: business.openingHours ?? '',
    lat: business.lat ?? null,
    lng: business.lng ?? null,
    timeZone: business.timeZone ?? getCalendars()[0].timeZone ?? '',
    category: business.category ?? undefined,
    discountPercent: String(business.discountPercent ?? ''),
    conditions: business.conditions ?? '',
    closedUntil: business.closedUntil ?? null,
  };
}
