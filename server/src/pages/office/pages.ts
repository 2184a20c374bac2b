import { accountsPage } from './accounts';
import { balancesPage } from './balances/balances';
import { newRequestPage } from './balances/new-request';
import { requestPage } from './balances/request';
import { accountPage } from './businesses/account';
import { businessesPage } from './businesses/list';
import { listingPage } from './businesses/listing';
import { vouchersPage } from './businesses/vouchers';
import { logPage } from './log';
import { overviewPage } from './overview/overview';
import { reportsPage } from './reports';
import { commissionSettingsPage } from './settings/commission';
import { operatorSettingsPage } from './settings/operator';
import { termsSettingsPage } from './settings/terms';
import { signOut } from './sign-in';
import { statementsPage } from './statements';
import type { OfficePage } from './visit';

/** Everything that only an administrator may open. Each has the layout's Sign out form. */
export const OFFICE_PAGES: OfficePage[] = [
  overviewPage,
  balancesPage,
  newRequestPage,
  requestPage,
  statementsPage,
  businessesPage,
  listingPage,
  accountPage,
  vouchersPage,
  reportsPage,
  accountsPage,
  commissionSettingsPage,
  operatorSettingsPage,
  termsSettingsPage,
  logPage,
].map((page) => ({ ...page, forms: { ...page.forms, signOut } }));
