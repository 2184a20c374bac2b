export const BUSINESS_ROLES = ['accommodation', 'merchant'] as const;
export type BusinessRole = (typeof BUSINESS_ROLES)[number];

export const ROLES = ['customer', ...BUSINESS_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'it', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATEGORIES = [
  'restaurant',
  'cafe',
  'grocery',
  'shop',
  'wellness',
  'activity',
  'transport',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const STAY_STATUSES = ['upcoming', 'active', 'ended', 'voided'] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

/** In the order that lists group them. */
export const AGREEMENT_STATUSES = ['pending', 'active', 'declined', 'ended'] as const;
export type AgreementStatus = (typeof AGREEMENT_STATUSES)[number];

export const VOUCHER_STATUSES = ['active', 'registered', 'cancelled', 'expired'] as const;
export type VoucherStatus = (typeof VOUCHER_STATUSES)[number];

export const DELETED_USER_NAME = 'Deleted user';
export const FORMER_STAFF_NAME = 'Former staff';
export const CLOSED_BUSINESS_NAME = 'Closed business';
