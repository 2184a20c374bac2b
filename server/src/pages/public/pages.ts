import type { Page } from '../page';

export const PUBLIC_PAGES: Page[] = [];
