import { displayEmail, formatCents, formatPhone, LANGUAGES } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { OfficeLayout } from './layout';
import { confirm, useOffice, type OfficePage } from './visit';
import { commissionSettingsForm, operatorForm, termsForm } from '../../features/settings/forms';
import type { Operator, Terms } from '../../features/settings/records';
import { updateOperator, updateSettings, updateTerms } from '../../features/settings/service';
import { readForm } from '../../read-form';
import { LANGUAGE_NAMES } from '../language';
import { Card, Points } from '../parts/card';
import { EmailField, Field, Form } from '../parts/form';
import { PublicLink } from '../public/layout';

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

export const settingsPage: OfficePage = {
  path: '/office/settings',
  view: async ({ t, db }) => (
    <OfficeLayout section="settings">
      <div className="stack reading">
        <CommissionCard currencyIsFixed={await db.settingsAdmin.hasRegistrations()} />
        <OperatorCard {...await db.settings.getOperator()} />
        <TermsCard terms={await db.settings.getTerms()} />
        <Card title={t('office.settings.administrators')}>
          <Points texts={(await db.administrators.list()).map(displayEmail)} />
          <small>{t('office.settings.administratorsHint')}</small>
        </Card>
      </div>
    </OfficeLayout>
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
    async saveOperator(visit) {
      await updateOperator(visit, readForm(operatorForm, visit.request.body));
      confirm(visit, visit.t('office.settings.saved'));
    },
    async saveTerms(visit) {
      await updateTerms(visit, readForm(termsForm, visit.request.body));
      confirm(visit, visit.t('office.settings.saved'));
    },
  },
};
