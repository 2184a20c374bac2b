import type { ReactElement } from 'react';

import type { Operator } from '../../features/settings/records';
import { useVisit } from '../page';

const STORES = ['appStoreUrl', 'playStoreUrl'] as const;

/** Where to get the app, as far as the administrator has said. */
export function StoreLinks({ operator }: { operator: Operator }): ReactElement {
  const { t } = useVisit();
  const links = STORES.flatMap((store) => {
    const url = operator[store];
    return url
      ? [
          <a key={store} className="button ticket" href={url}>
            {t(`getApp.${store}`)}
          </a>,
        ]
      : [];
  });
  return <div className="row">{links.length > 0 ? links : <p>{t('getApp.noLinks')}</p>}</div>;
}
