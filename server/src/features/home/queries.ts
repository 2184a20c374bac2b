import type { Day } from '@ospiva/contract';

import type { AccommodationHomeRecord, CustomerHomeRecord, MerchantHomeRecord } from './records';
import { jsonOf, Queries } from '../../db/queries';
import { TALLY } from '../agreements/queries';
import { OWED } from '../commission/queries';
import { STAYS_IN_HOUSE } from '../customers/queries';
import { IS_CURRENT_STAY, STAY } from '../stays/queries';
import { BUSINESS_VOUCHER, HELD_VOUCHER } from '../vouchers/queries';

const SAVINGS = jsonOf<CustomerHomeRecord['savings']>({
  voucherCount: 'count(discount_cents)',
  savedCents: 'coalesce(sum(discount_cents), 0)',
});

const CUSTOMER = `select ${jsonOf<CustomerHomeRecord>({
  stays: `array(select ${STAY} from stays s where ${IS_CURRENT_STAY} order by s.departure, s.id)`,
  held: HELD_VOUCHER,
  savings: `(select ${SAVINGS} from vouchers where customer_id = :customerId)`,
})}`;

const GUESTS = jsonOf<AccommodationHomeRecord['guests']>({
  inHouse: 'count(*)',
  arriving: 'count(*) filter (where arrival = :today)',
});

const ACCOMMODATION = `select ${jsonOf<AccommodationHomeRecord>({
  guests: `(select ${GUESTS} ${STAYS_IN_HOUSE})`,
  agreements: `(select ${TALLY} from agreements g where g.accommodation_id = :businessId)`,
})}`;

const MERCHANT = `select ${jsonOf<MerchantHomeRecord>({
  owed: `(select ${jsonOf(OWED)} from commission_totals
    where merchant_id = :businessId and month = :month)`,
  agreements: `(select ${TALLY} from agreements g where g.merchant_id = :businessId)`,
  latest: `array(select ${BUSINESS_VOUCHER} from vouchers v
    where v.merchant_id = :businessId and v.status = 'registered'
    order by v.commission_month desc, v.registered_at desc, v.id desc limit 3)`,
})}`;

/** Each Home is one statement. */
export class HomeQueries extends Queries {
  ofCustomer(customerId: string, since: Day): Promise<CustomerHomeRecord> {
    return this.one(CUSTOMER, { customerId, since });
  }

  ofAccommodation(businessId: string, today: Day): Promise<AccommodationHomeRecord> {
    return this.one(ACCOMMODATION, { businessId, today });
  }

  ofMerchant(businessId: string, month: string): Promise<MerchantHomeRecord> {
    return this.one(MERCHANT, { businessId, month });
  }
}
