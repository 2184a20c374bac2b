import { LIMITS, PAGE_PATHS } from '@ospiva/contract';

import type { Page } from '../page';
import { Contact } from './contact';
import { PublicLayout } from './layout';
import { Card } from '../parts/card';

const QUESTIONS = {
  everyone: ['noCode', 'lostMailbox', 'report'],
  guests: ['discount', 'cannotActivate', 'offline'],
  businesses: ['wrongAmount', 'commission', 'verified', 'suspended'],
} as const;

export const supportPage: Page = {
  path: PAGE_PATHS.support,
  view: async ({ t, db }) => (
    <PublicLayout title={t('site.pages.support')} lead={t('help.lead')}>
      <Card title={t('help.contact')}>
        <Contact {...await db.settings.getOperator()} />
      </Card>
      {(Object.keys(QUESTIONS) as (keyof typeof QUESTIONS)[]).map((readers) => (
        <Card key={readers} title={t(`help.${readers}`)}>
          {QUESTIONS[readers].map((topic) => (
            <div key={topic}>
              <h3>{t(`help.${topic}.question`)}</h3>
              <p>{t(`help.${topic}.answer`, { minutes: LIMITS.correctionMinutes })}</p>
            </div>
          ))}
        </Card>
      ))}
    </PublicLayout>
  ),
};
