import { failure, stayForVoucher, type Result } from '@ospiva/contract';

import type { OpenAgreement } from '../agreements/records';
import { reopeningDay } from '../businesses/opening';
import type { BusinessRecord } from '../businesses/records';
import type { CurrentStay } from '../stays/records';
import { statusAt } from '../stays/status';

/** The stay and the agreement that entitle a customer to a voucher at one merchant. */
export interface Entitlement {
  stay: CurrentStay;
  agreementId: string;
}

/** Decides for the directory's Activate button and for the activation itself. */
export function entitlementAt(
  merchant: Pick<BusinessRecord, 'active' | 'closedUntil' | 'timeZone'>,
  stays: CurrentStay[],
  agreements: OpenAgreement[],
  now: Date,
): Result<Entitlement> {
  if (!merchant.active) return failure('merchant_unavailable');
  const reopens = reopeningDay(merchant, now);
  if (reopens) return failure('merchant_closed', { reopens });

  const agreementFor = ({ accommodationId }: CurrentStay): OpenAgreement | undefined =>
    agreements.find((each) => each.status === 'active' && each.accommodationId === accommodationId);
  const { value: stay, error } = stayForVoucher(
    stays.map((each) => ({
      status: statusAt(each, now),
      partnered: agreementFor(each) !== undefined,
      ...each,
    })),
  );
  if (error) return { error };
  return { value: { stay, agreementId: (agreementFor(stay) as OpenAgreement).id } };
}
