import { ERRORS } from '@ospiva/contract';
import { expect } from 'vitest';

const RATE_CENTS = 100;

/** Counting back from the newest, where the records that can still change are. */
const pick = (records, index) => records.at(-1 - (index % records.length));
const isGood = (town, voucher) =>
  voucher.status === 'active' && voucher.stay.departure >= town.day();
const overlaps = ({ stays }, stay, departure) =>
  stays.some(
    (other) =>
      other !== stay &&
      !other.voided &&
      other.host === stay.host &&
      other.guest === stay.guest &&
      other.arrival <= departure &&
      stay.arrival <= other.departure,
  );

/** An administrator's action, answered as a route would. */
const asReply = (action) =>
  action.then(
    (body) => ({ status: 200, body }),
    (error) => ({ status: ERRORS[error.code]?.[0] ?? 500, body: error }),
  );

/** Each gives: whether a plain model allows it, the request, and how the model then changes. */
export const OPERATIONS = {
  checkIn(model, { host, guest, a, b }) {
    const stay = {
      host,
      guest,
      arrival: model.town.day((a % 3) - 1),
      departure: model.town.day(b),
    };
    return [
      stay.arrival <= stay.departure && !overlaps(model, stay, stay.departure),
      host.post('/stays', {
        customerCode: guest.code,
        arrival: stay.arrival,
        departure: stay.departure,
      }),
      ({ id }) => model.stays.push({ ...stay, id }),
    ];
  },
  changeStayDates(model, { a, b }) {
    const [stay, departure] = [pick(model.stays, a), model.town.day(b)];
    const open = stay && !stay.voided && stay.departure >= model.town.day();
    return (
      stay && [
        open && departure >= stay.arrival && !overlaps(model, stay, departure),
        stay.host.patch(`/stays/${stay.id}`, { departure }),
        () => (stay.departure = departure),
      ]
    );
  },
  voidStay(model, { a }) {
    const stay = pick(model.stays, a);
    return (
      stay && [
        !stay.voided && !model.vouchers.some((voucher) => voucher.stay === stay),
        stay.host.post(`/stays/${stay.id}/void`),
        () => (stay.voided = true),
      ]
    );
  },
  invite(model, { host, shop }) {
    const earlier = model.agreements.filter((each) => each.host === host && each.shop === shop);
    return [
      earlier.length < 3 && earlier.every(({ status }) => status === 'ended'),
      host.post('/agreements', { merchantId: shop.id }),
      ({ id }) => model.agreements.push({ id, host, shop, status: 'pending' }),
    ];
  },
  moveAgreement(model, { a, b }) {
    const [agreement, status] = [pick(model.agreements, a), b === 0 ? 'ended' : 'active'];
    return (
      agreement && [
        agreement.status === (status === 'active' ? 'pending' : 'active'),
        agreement.shop.patch(`/agreements/${agreement.id}`, { status }),
        () => (agreement.status = status),
      ]
    );
  },
  activate(model, { guest, shop, a }) {
    const held = model.vouchers.find(
      (voucher) => voucher.stay.guest === guest && isGood(model.town, voucher),
    );
    const partners = model.agreements.filter(
      (each) => each.shop === shop && each.status === 'active',
    );
    const stays = model.stays.filter(
      (stay) =>
        stay.guest === guest &&
        !stay.voided &&
        stay.arrival <= model.town.day() &&
        model.town.day() <= stay.departure &&
        partners.some(({ host }) => host === stay.host),
    );
    return [
      stays.length > 0 && (!held || a > 0),
      guest.post('/vouchers', { merchantId: shop.id, replacesVoucherId: a > 0 ? held?.id : null }),
      ({ id, code, stayId }) => {
        const stay = stays.find((each) => each.id === stayId);
        expect(stays.filter(({ departure }) => departure > stay.departure)).toEqual([]);
        if (held) held.status = 'cancelled';
        model.vouchers.push({ id, code, stay, shop, status: 'active' });
      },
    ];
  },
  cancel(model, { a }) {
    const voucher = pick(model.vouchers, a);
    return (
      voucher && [
        isGood(model.town, voucher),
        voucher.stay.guest.post(`/vouchers/${voucher.id}/cancel`),
        () => (voucher.status = 'cancelled'),
      ]
    );
  },
  register(model, { shop, a }) {
    const voucher = pick(model.vouchers, a);
    return (
      voucher && [
        isGood(model.town, voucher) && voucher.shop === shop,
        shop.post(`/vouchers/${voucher.id}/register`, {
          code: voucher.code,
          purchaseAmount: 10 + a,
        }),
        () => (voucher.status = 'registered'),
      ]
    );
  },
  pay(model, { shop, a }) {
    const cents = a * 35;
    return [
      cents > 0,
      asReply(model.office.pay(shop, String(cents / 100))),
      ({ id }) => model.entries.push({ id, shop, cents }),
    ];
  },
  credit(model, { a }) {
    const voucher = pick(model.vouchers, a);
    const credited = model.entries.some((entry) => entry.voucher === voucher && !entry.reversed);
    return (
      voucher && [
        voucher.status === 'registered' && !credited,
        asReply(model.office.credit(voucher)),
        ({ id }) => model.entries.push({ id, shop: voucher.shop, cents: RATE_CENTS, voucher }),
      ]
    );
  },
  reverse(model, { a }) {
    const entry = pick(model.entries, a);
    return (
      entry && [
        !entry.reversed,
        asReply(model.office.reverse(entry)),
        () => (entry.reversed = true),
      ]
    );
  },
};

/** Commission, less credits and payments, in cents. */
export function modelBalance({ vouchers, entries }, shop) {
  const sales = vouchers.filter((each) => each.shop === shop && each.status === 'registered');
  const standing = entries.filter((each) => each.shop === shop && !each.reversed);
  return standing.reduce((balance, { cents }) => balance - cents, sales.length * RATE_CENTS);
}
