import { find, ordered, where, type Tables } from './tables';

/** Rows joined into the records that the real queries select. */
export function joins(t: Tables) {
  const business = (id) => ({ ...find(t.businesses, { id }) });
  const customer = (id) => ({ id, name: find(t.users, { id }).name });
  const parties = (row) => ({
    customer: customer(row.customerId),
    accommodation: business(row.accommodationId),
  });
  const voucher = (row) => row && { ...row, ...parties(row), merchant: business(row.merchantId) };
  const stay = (row) =>
    row && {
      ...row,
      ...parties(row),
      timeZone: business(row.accommodationId).timeZone,
      hasVouchers: Boolean(find(t.vouchers, { stayId: row.id })),
    };
  const currentStays = (customerId, since) =>
    where(t.stays, { customerId, voided: false })
      .filter((row) => row.departure >= since)
      .map(stay);

  return {
    business,
    voucher,
    stay,
    currentStays,
    lodgings: (customerId, since) =>
      currentStays(customerId, since).map((row) => ({
        ...row,
        accommodationName: row.accommodation.name,
        accommodationOpen: row.accommodation.active,
      })),
    staysInHouse: (accommodationId, today) =>
      where(t.stays, { accommodationId, voided: false }).filter(
        (row) => row.arrival <= today && row.departure >= today,
      ),
    heldVoucher: (customerId) =>
      voucher(find(t.vouchers, { customerId, status: 'active' })) ?? null,
    registrations: (merchantId, month = '', slice = {}) => {
      const rows = where(t.vouchers, { merchantId, status: 'registered' }).filter((row) =>
        row.registeredLocal.startsWith(month),
      );
      return ordered(rows, (row) => [row.registeredAt, row.id], -1, slice).map(voucher);
    },
    openAgreements: () => t.agreements.filter((row) => ['pending', 'active'].includes(row.status)),
  };
}

export const involving = (rows, businessId) =>
  rows.filter((row) => [row.accommodationId, row.merchantId].includes(businessId));

export function tally(agreements) {
  const count = (fields) => where(agreements, fields).length;
  return {
    pending: count({ status: 'pending' }),
    active: count({ status: 'active' }),
    declined: count({ status: 'declined' }),
    ended: count({ status: 'ended' }),
    unsent: count({ status: 'pending', emailSent: false }),
  };
}
