import { formatCents } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { SettingsFrame } from './frame';
import { commissionSettingsForm } from '../../../features/settings/forms';
import { updateSettings } from '../../../features/settings/service';
import { readForm } from '../../../read-form';
import { Card } from '../../parts/card';
import { Field, Form } from '../../parts/form';
import { confirm, useOffice, type OfficePage } from '../visit';

function CommissionCard({ currencyIsFixed }: { currencyIsFixed: boolean }): ReactElement {
  const { t, settings, language } = useOffice();
  const rate = formatCents(settings.commissionCents);
  return (
    <Card title={t('office.measures.commissionCents')}>
      <Form
        name="saveCommission"
        hidden={{ shownCents: String(settings.commissionCents) }}
        submit={t('office.settings.saveCommission')}
      >
        <div className="fields">
          <Field
            name="rate"
            label={t('office.settings.rate')}
            hint={t('office.settings.rateHint')}
            initial={language === 'en' ? rate : rate.replace('.', ',')}
            inputMode="decimal"
            required
          />
          <Field
            name="currency"
            label={t('office.settings.currency')}
            hint={t('office.settings.currencyHint')}
            initial={settings.currency}
            readOnly={currencyIsFixed}
            required
          />
        </div>
        <Field
          name="taxNote"
          label={t('office.settings.taxNote')}
          hint={t('office.settings.taxNoteHint')}
          initial={settings.taxNote}
        />
        <Field
          name="howToPay"
          label={t('office.settings.howToPay')}
          hint={t('office.settings.howToPayHint')}
          initial={settings.howToPay}
          rows={4}
        />
      </Form>
    </Card>
  );
}

export const commissionSettingsPage: OfficePage = {
  path: '/office/settings',
  view: async ({ db }) => (
    <SettingsFrame>
      <CommissionCard currencyIsFixed={await db.settingsAdmin.hasRegistrations()} />
    </SettingsFrame>
  ),
  forms: {
    async saveCommission(visit) {
      const { body } = visit.request;
      const { commissionCents, ...others } = readForm(commissionSettingsForm, body);
      // A page that was left open must not put back a rate that someone has changed since.
      const isUntouched = String(commissionCents) === body.shownCents;
      await updateSettings(visit, isUntouched ? others : { commissionCents, ...others });
      confirm(visit, visit.t('office.settings.saved'));
    },
  },
};
