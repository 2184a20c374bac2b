import type { ReactElement, ReactNode } from 'react';

import { OfficeLayout } from '../layout';
import { Tab } from '../parts/navigation';
import { useOffice } from '../visit';

/** Each form has a page of its own, so that saving one cannot lose what was typed in another. */
export function SettingsFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useOffice();
  return (
    <OfficeLayout section="settings">
      <nav className="row chips" aria-label={t('office.menu.settings')}>
        <Tab to="/office/settings">{t('office.measures.commissionCents')}</Tab>
        <Tab to="/office/settings/operator">{t('office.settings.operator')}</Tab>
        <Tab to="/office/settings/terms">{t('terms.title')}</Tab>
      </nav>
      <div className="stack reading">{children}</div>
    </OfficeLayout>
  );
}
