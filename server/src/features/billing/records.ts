import type { billingForm } from '@ospiva/contract';
import type { z } from 'zod';

export type BillingDetails = z.output<typeof billingForm>;

export interface BillingRecord extends Omit<BillingDetails, 'email'> {
  /** Null once a merchant is deleted and its balance settled. */
  email: string | null;
}
