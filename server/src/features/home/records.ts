import type { AgreementCounts } from '@ospiva/contract';

import type { UserLabelRecord } from '../profile/records';
import type { StayRecord } from '../stays/records';
import type { BusinessVoucherRecord, OwnVoucherRecord } from '../vouchers/records';

export interface CustomerHomeRecord {
  /** Earliest departure first. */
  stays: StayRecord[];
  /** As stored: it may have lapsed. */
  activeVoucher: OwnVoucherRecord | null;
  vouchersRegistered: number;
  savedCents: number;
  currency: string;
}

export interface AccommodationHomeRecord {
  guestsInHouse: number;
  arrivals: UserLabelRecord[];
  departures: UserLabelRecord[];
  agreements: AgreementCounts;
}

export interface MerchantHomeRecord {
  thisMonth: { voucherCount: number; salesCents: number; commissionCents: number };
  balanceCents: number;
  hasBillingDetails: boolean;
  currency: string;
  agreements: AgreementCounts;
  latestSales: BusinessVoucherRecord[];
}
