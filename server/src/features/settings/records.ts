import type { Language } from '@ospiva/contract';

export interface PlatformSettings {
  commissionCents: number;
  currency: string;
  howToPay: string | null;
  /** Shown beside the rate, such as "plus VAT". */
  taxNote: string | null;
}

/** Whoever runs the service. Each part is null until they give it. */
export interface Operator {
  name: string | null;
  address: string | null;
  email: string | null;
  phone: string | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}

/** The operator's terms of use, in the languages that they have written them in. */
export type Terms = Partial<Record<Language, string | null>>;
