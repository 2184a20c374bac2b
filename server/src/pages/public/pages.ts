import type { Page } from '../page';
import { deleteAccountPage } from './delete-account';
import { getPage } from './get';
import { privacyPage } from './privacy';
import { supportPage } from './support';
import { termsPage } from './terms';
import { welcomePages } from '../welcome/pages';

export const PUBLIC_PAGES: Page[] = [
  getPage,
  supportPage,
  termsPage,
  privacyPage,
  deleteAccountPage,
  ...welcomePages,
];
