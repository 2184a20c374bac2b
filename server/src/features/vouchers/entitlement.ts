import { CLOSED_BUSINESS_NAME, failure, stayForVoucher, type Result } from '@ospiva/contract';

import type { OpenAgreement } from '../businesses/records';
import type { Lodging } from '../stays/status';

/** The stay and the agreement that entitle a customer to a voucher at one merchant. */
export interface Entitlement {
  stay: Lodging;
  agreementId: string;
}

/** Decides for the directory's Activate button and for the activation itself. */
export function entitlementAt(
  merchant: { active: boolean },
  stays: Lodging[],
  agreements: OpenAgreement[],
): Result<Entitlement> {
  if (!merchant.active) return failure('merchant_unavailable');

  const agreementFor = ({ accommodationId }: Lodging): OpenAgreement | undefined =>
    agreements.find((each) => each.status === 'active' && each.accommodationId === accommodationId);
  const { value: stay, error } = stayForVoucher(
    stays.map((each) => ({
      ...each,
      accommodationName: each.accommodationName || CLOSED_BUSINESS_NAME,
      partnered: agreementFor(each) !== undefined,
    })),
  );
  if (error) return { error };
  return { value: { stay, agreementId: (agreementFor(stay) as OpenAgreement).id } };
}
