import { PAGE_PATHS } from '@ospiva/contract';

import type { Page } from '../page';
import { PublicLayout } from './layout';
import { Card } from '../parts/card';

const STORES = ['appStoreUrl', 'playStoreUrl'] as const;
const READERS = ['guests', 'hosts', 'merchants'] as const;

export const getPage: Page = {
  path: PAGE_PATHS.get,
  async view({ t, db }) {
    const operator = await db.settings.getOperator();
    const links = STORES.flatMap((store) => {
      const url = operator[store];
      return url ? [{ url, label: t(`getApp.${store}`) }] : [];
    });
    return (
      <PublicLayout title={t('site.pages.get')} lead={t('getApp.lead')}>
        <Card>
          <div className="row">
            {links.map(({ url, label }) => (
              <a key={label} className="button ticket" href={url}>
                {label}
              </a>
            ))}
            {links.length === 0 && <p>{t('getApp.noLinks')}</p>}
          </div>
        </Card>
        {READERS.map((readers) => (
          <Card key={readers} title={t(`getApp.${readers}.title`)}>
            <p>{t(`getApp.${readers}.text`)}</p>
          </Card>
        ))}
      </PublicLayout>
    );
  },
};
