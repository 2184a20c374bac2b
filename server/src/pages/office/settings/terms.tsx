import { LANGUAGES } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { SettingsFrame } from './frame';
import { termsForm } from '../../../features/settings/forms';
import type { Terms } from '../../../features/settings/records';
import { updateTerms } from '../../../features/settings/service';
import { readForm } from '../../../read-form';
import { LANGUAGE_NAMES } from '../../language';
import { Card } from '../../parts/card';
import { Field, Form } from '../../parts/form';
import { confirm, useOffice, type OfficePage } from '../visit';

function TermsCard({ terms }: { terms: Terms }): ReactElement {
  const { t } = useOffice();
  return (
    <Card title={t('terms.title')}>
      <p>{t('office.settings.termsLead')}</p>
      <Form name="saveTerms" submit={t('office.settings.saveTerms')}>
        {LANGUAGES.map((language) => (
          <Field
            key={language}
            name={language}
            lang={language}
            label={LANGUAGE_NAMES[language]}
            initial={terms[language]}
            rows={6}
          />
        ))}
      </Form>
    </Card>
  );
}

export const termsSettingsPage: OfficePage = {
  path: '/office/settings/terms',
  view: async ({ db }) => (
    <SettingsFrame>
      <TermsCard terms={await db.settings.getTerms()} />
    </SettingsFrame>
  ),
  forms: {
    async saveTerms(visit) {
      await updateTerms(visit, readForm(termsForm, visit.request.body));
      confirm(visit, visit.t('office.settings.saved'));
    },
  },
};
