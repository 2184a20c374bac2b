import type { AgreementCounts } from '@ospiva/contract';

import type { Owed } from '../commission/records';
import type { StayRecord } from '../stays/records';
import type { BusinessVoucherRecord, OwnVoucherRecord } from '../vouchers/records';

export interface CustomerHomeRecord {
  /** Earliest departure first. */
  stays: StayRecord[];
  held: OwnVoucherRecord | null;
  savings: { voucherCount: number; savedCents: number };
}

export interface AccommodationHomeRecord {
  guests: { inHouse: number; arriving: number };
  agreements: AgreementCounts;
}

export interface MerchantHomeRecord {
  owed: Owed;
  agreements: AgreementCounts;
  latest: BusinessVoucherRecord[];
}
