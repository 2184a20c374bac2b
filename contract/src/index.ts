export * from './category-names';
export * from './errors';
export * from './limits';
export * from './permissions';
export * from './vocabulary';

export * from './rules/agreements';
export * from './rules/codes';
export * from './rules/commission';
export * from './rules/days';
export * from './rules/email';
export * from './rules/money';
export * from './rules/phones';
export * from './rules/pictures';
export * from './rules/search';
export * from './rules/stays';
export * from './rules/text';
export * from './rules/vouchers';

export * from './inputs/accounts';
export * from './inputs/agreements';
export * from './inputs/billing';
export * from './inputs/businesses';
export * from './inputs/commission';
export * as fields from './inputs/fields';
export { byRule, errorFromIssue } from './inputs/issues';
export * from './inputs/office';

export type * from './records/agreement';
export type * from './records/business';
export type * from './records/commission';
export type * from './records/customer';
export * from './records/error-response';
export type * from './records/home';
export type * from './records/staff';
export type * from './records/stay';
export type * from './records/user';
export type { Page } from './records/values';
export type * from './records/voucher';

export * from './routes';
export type { Route } from './routes/route';
export * from './routes/service';
export { idempotencyKey } from './routes/writes';
