import { PAGE_PATHS } from '@ospiva/contract';

import type { Page } from '../page';
import { PublicLayout } from './layout';
import { Card } from '../parts/card';
import { StoreLinks } from '../welcome/store-links';

const READERS = ['guests', 'hosts', 'merchants'] as const;

export const getPage: Page = {
  path: PAGE_PATHS.get,
  view: async ({ t, db }) => (
    <PublicLayout title={t('site.pages.get')} lead={t('getApp.lead')}>
      <Card>
        <StoreLinks operator={await db.settings.getOperator()} />
      </Card>
      {READERS.map((readers) => (
        <Card key={readers} title={t(`getApp.${readers}.title`)}>
          <p>{t(`getApp.${readers}.text`)}</p>
        </Card>
      ))}
    </PublicLayout>
  ),
};
