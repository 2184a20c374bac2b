import { PAGE_PATHS } from '@ospiva/contract';

import type { Page } from '../page';
import { Contact } from './contact';
import { PublicLayout, PublicLink } from './layout';
import { Card, Points } from '../parts/card';

// The texts describe what the migrations store and what housekeeping clears. Keep them in step.
const SECTIONS = ['purposes', 'stored', 'seen', 'retention', 'rights', 'deletion'] as const;

export const privacyPage: Page = {
  path: PAGE_PATHS.privacy,
  view: async ({ t, db }) => (
    <PublicLayout title={t('site.pages.privacy')} lead={t('privacy.lead')}>
      <Card title={t('privacy.controller')}>
        <Contact {...await db.settings.getOperator()} />
      </Card>
      {SECTIONS.map((section) => {
        const { title, ...points } = t(`privacy.${section}`, { returnObjects: true });
        return (
          <Card key={section} title={title}>
            <Points texts={Object.values(points)} />
            {section === 'deletion' && <PublicLink to="deleteAccount" className="button" />}
          </Card>
        );
      })}
    </PublicLayout>
  ),
};
