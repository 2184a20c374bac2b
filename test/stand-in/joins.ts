import { find, ordered, where, type Tables } from './tables';

/** Rows joined into the records that the real queries select. */
export function joins(t: Tables) {
  const business = (id) => ({ ...find(t.businesses, { id }) });
  const user = (id) => {
    const row = find(t.users, { id });
    return { ...row, isStaff: Boolean(row.employerId) };
  };
  const parties = (row) => ({
    customer: user(row.customerId),
    accommodation: business(row.accommodationId),
  });
  const voucher = (row) =>
    row && {
      ...row,
      ...parties(row),
      merchant: business(row.merchantId),
      cashier: row.registeredBy && user(row.registeredBy),
      currency: t.settings.currency,
    };
  const stay = (row) =>
    row && {
      ...row,
      ...parties(row),
      creator: user(row.createdBy),
      timeZone: business(row.accommodationId).timeZone,
      hasVouchers: Boolean(find(t.vouchers, { stayId: row.id })),
    };

  return {
    business,
    user,
    voucher,
    stay,
    currentStays: (customerId, since) =>
      where(t.stays, { customerId, voided: false })
        .map(stay)
        .filter((row) => row.departure >= since && !row.accommodation.closed)
        .map((row) => ({
          ...row,
          accommodationName: row.accommodation.name,
          accommodationOpen: row.accommodation.active,
        })),
    registrations: (merchantId, month = '') => {
      const rows = where(t.vouchers, { merchantId, status: 'registered' }).filter((row) =>
        row.registeredLocal.startsWith(month),
      );
      return ordered(rows, (row) => [row.registeredAt, row.id], -1).map(voucher);
    },
  };
}

export const involving = (rows, businessId) =>
  rows.filter((row) => [row.accommodationId, row.merchantId].includes(businessId));
