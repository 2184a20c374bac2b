import { displayEmail, formatPhone } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { SettingsFrame } from './frame';
import { operatorForm } from '../../../features/settings/forms';
import type { Operator } from '../../../features/settings/records';
import { updateOperator } from '../../../features/settings/service';
import { readForm } from '../../../read-form';
import { Card, Points } from '../../parts/card';
import { EmailField, Field, Form } from '../../parts/form';
import { PublicLink } from '../../public/layout';
import { confirm, useOffice, type OfficePage } from '../visit';

function OperatorCard({ name, address, email, phone, ...links }: Operator): ReactElement {
  const { t } = useOffice();
  return (
    <Card title={t('office.settings.operator')}>
      <div>
        <p>{t('office.settings.operatorLead')}</p>
        <div className="row links">
          <PublicLink to="support" />
          <PublicLink to="privacy" />
          <PublicLink to="get" />
          <PublicLink to="terms" />
        </div>
      </div>
      <Form name="saveOperator" submit={t('office.settings.saveOperator')}>
        <Field name="name" label={t('office.billing.legalName')} initial={name} />
        <Field name="address" label={t('office.address')} initial={address} rows={2} />
        <div className="fields">
          <EmailField
            name="email"
            label={t('office.settings.email')}
            initial={email && displayEmail(email)}
          />
          <Field
            name="phone"
            type="tel"
            label={t('office.settings.phone')}
            hint={t('office.settings.phoneHint')}
            initial={phone && formatPhone(phone)}
          />
        </div>
        {(['appStoreUrl', 'playStoreUrl'] as const).map((link) => (
          <Field
            key={link}
            name={link}
            label={t(`office.settings.${link}`)}
            initial={links[link]}
            inputMode="url"
          />
        ))}
      </Form>
    </Card>
  );
}

export const operatorSettingsPage: OfficePage = {
  path: '/office/settings/operator',
  view: async ({ t, db }) => (
    <SettingsFrame>
      <OperatorCard {...await db.settings.getOperator()} />
      <Card title={t('office.settings.administrators')}>
        <Points texts={(await db.administrators.list()).map(displayEmail)} />
        <small>{t('office.settings.administratorsHint')}</small>
      </Card>
    </SettingsFrame>
  ),
  forms: {
    async saveOperator(visit) {
      await updateOperator(visit, readForm(operatorForm, visit.request.body));
      confirm(visit, visit.t('office.settings.saved'));
    },
  },
};
