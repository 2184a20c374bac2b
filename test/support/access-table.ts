import { expect } from 'vitest';

export const SUCCESS = expect.stringMatching(/^20\d$/);
const NOT_THEIRS = '404 not_found';
const OTHER_TILL = '403 voucher_of_another_merchant';
const NOT_THEIR_CODE = '400 wrong_email_code';
const businesses = (result) => ({ accommodation: result, merchant: result });
const everyRole = (result) => ({ customer: result, ...businesses(result) });
export const PUBLIC = { nobody: SUCCESS };

/**
 * What a stranger to the sample's records gets, by role. Any role left out must be refused.
 * It is written apart from the route table so that a mistake there fails here.
 */
export const STRANGERS = {
  checkHealth: PUBLIC,
  listTimeZones: PUBLIC,
  requestSignInCode: PUBLIC,
  signIn: PUBLIC,
  refreshTokens: PUBLIC,
  getLogo: PUBLIC,
  getCover: PUBLIC,
  signOut: { new: SUCCESS, ...everyRole(SUCCESS) },
  createProfile: { new: SUCCESS, ...everyRole('403 profile_exists') },
  getProfile: everyRole(SUCCESS),
  updateProfile: everyRole(SUCCESS),
  deleteAccount: everyRole(SUCCESS),
  listSessions: everyRole(SUCCESS),
  endSession: everyRole(NOT_THEIRS),
  endOtherSessions: everyRole(SUCCESS),
  changeEmail: everyRole(NOT_THEIR_CODE),
  listStaff: businesses(SUCCESS),
  getStaffMember: businesses(NOT_THEIRS),
  inviteStaff: businesses(SUCCESS),
  resendStaffInvitation: businesses(NOT_THEIRS),
  removeStaff: businesses(NOT_THEIRS),
  listStaffInvitations: { new: SUCCESS },
  joinStaff: { new: NOT_THEIRS, ...everyRole(NOT_THEIRS) },
  getHome: everyRole(SUCCESS),
  listBusinesses: everyRole(SUCCESS),
  listPlaces: everyRole(SUCCESS),
  getBusiness: everyRole(SUCCESS),
  reportBusiness: everyRole(SUCCESS),
  updateBusiness: businesses(NOT_THEIRS),
  uploadLogo: businesses(NOT_THEIRS),
  removeLogo: businesses(NOT_THEIRS),
  uploadCover: businesses(NOT_THEIRS),
  removeCover: businesses(NOT_THEIRS),
  checkIn: { accommodation: SUCCESS },
  getStay: { accommodation: NOT_THEIRS },
  changeStayDates: { accommodation: NOT_THEIRS },
  voidStay: { accommodation: NOT_THEIRS },
  listAgreements: businesses(SUCCESS),
  getAgreement: businesses(NOT_THEIRS),
  inviteMerchant: { accommodation: SUCCESS },
  moveAgreement: businesses(NOT_THEIRS),
  resendInvitation: { accommodation: NOT_THEIRS },
  listInvitableMerchants: { accommodation: SUCCESS },
  listMerchantTowns: { accommodation: SUCCESS },
  getWelcomePage: { accommodation: SUCCESS },
  listVouchers: { customer: SUCCESS },
  getVoucher: { customer: NOT_THEIRS },
  activateVoucher: { customer: '409 no_active_stay' },
  cancelVoucher: { customer: NOT_THEIRS },
  lookUpVoucher: { merchant: OTHER_TILL },
  registerVoucher: { merchant: OTHER_TILL },
  correctAmount: { merchant: NOT_THEIRS },
  listSales: { merchant: SUCCESS },
  getSale: { merchant: NOT_THEIRS },
  getWriteStatus: { new: SUCCESS, ...everyRole(SUCCESS) },
  listCustomers: businesses(SUCCESS),
  getCustomer: businesses(NOT_THEIRS),
  listLedgerEntries: { merchant: SUCCESS },
  getStatement: { merchant: SUCCESS },
  emailStatement: { merchant: '409 empty_statement' },
  listCountries: { new: SUCCESS, ...everyRole(SUCCESS) },
  getBilling: { merchant: NOT_THEIRS },
  saveBilling: { merchant: NOT_THEIRS },
  getCommission: { merchant: SUCCESS },
  listCommissionVouchers: { merchant: SUCCESS },
};

export const REFUSED = {
  nobody: '401 not_signed_in',
  new: '403 profile_required',
  ...everyRole('403 wrong_role'),
};

/** A stranger's list is empty on every other route. */
export const LISTS_FOR_ANYONE = [
  'listBusinesses',
  'listPlaces',
  'listCountries',
  'listInvitableMerchants',
  'listMerchantTowns',
  'listSessions',
];

/**
 * What the staff of the sample's own businesses get. Any route or kind left out must be refused.
 * Where they succeed, another business's staff get what its owner gets as a stranger.
 */
export const OWN_STAFF = {
  signOut: businesses(SUCCESS),
  createProfile: businesses('403 profile_exists'),
  getProfile: businesses(SUCCESS),
  updateProfile: businesses('403 name_set_by_owner'),
  deleteAccount: businesses(SUCCESS),
  listSessions: businesses(SUCCESS),
  endSession: businesses(NOT_THEIRS),
  endOtherSessions: businesses(SUCCESS),
  changeEmail: businesses(NOT_THEIR_CODE),
  joinStaff: businesses(NOT_THEIRS),
  getHome: businesses(SUCCESS),
  getWriteStatus: businesses(SUCCESS),
  listBusinesses: businesses(SUCCESS),
  listCountries: businesses(SUCCESS),
  listPlaces: businesses(SUCCESS),
  getBusiness: businesses(SUCCESS),
  reportBusiness: businesses(SUCCESS),
  checkIn: { accommodation: SUCCESS },
  getStay: { accommodation: SUCCESS },
  changeStayDates: { accommodation: SUCCESS },
  voidStay: { accommodation: SUCCESS },
  listCustomers: { accommodation: SUCCESS },
  getCustomer: { accommodation: SUCCESS },
  lookUpVoucher: { merchant: SUCCESS },
  registerVoucher: { merchant: SUCCESS },
  listSales: { merchant: SUCCESS },
  // The sample's sale is the owner's.
  getSale: { merchant: NOT_THEIRS },
  correctAmount: { merchant: NOT_THEIRS },
};
