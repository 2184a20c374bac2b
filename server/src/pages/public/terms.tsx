import { LANGUAGES, PAGE_PATHS } from '@ospiva/contract';

import type { Page } from '../page';
import { Contact } from './contact';
import { PublicLayout } from './layout';
import { Card } from '../parts/card';

export const termsPage: Page = {
  path: PAGE_PATHS.terms,
  async view({ t, db, language }) {
    const terms = await db.settings.getTerms();
    const writtenIn = [language, ...LANGUAGES].find((each) => terms[each]);
    return (
      <PublicLayout title={t('terms.title')}>
        {writtenIn && writtenIn !== language && (
          <p className="notice info">{t('terms.otherLanguage')}</p>
        )}
        <Card>
          <p className="typed" lang={writtenIn}>
            {writtenIn ? terms[writtenIn] : t('terms.none')}
          </p>
        </Card>
        <Card title={t('terms.operator')}>
          <Contact {...await db.settings.getOperator()} />
        </Card>
      </PublicLayout>
    );
  },
};
