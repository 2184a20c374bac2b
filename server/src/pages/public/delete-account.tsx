import { can, displayEmail, fields, PAGE_PATHS } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { PublicLayout } from './layout';
import { checkCode, redeemCode, sendCode } from '../../features/auth/codes';
import { listBalances } from '../../features/balances/service';
import { deleteAccount } from '../../features/profile/deletion';
import type { ProfileRecord } from '../../features/profile/records';
import { Format } from '../../i18n/format';
import { readForm } from '../../read-form';
import { hrefHere } from '../links';
import { useVisit, type Page, type Visit } from '../page';
import { Card, Points } from '../parts/card';
import { addressForm, codeForm, CodeForms } from '../parts/code-forms';
import { Form } from '../parts/form';

const deletionForm = codeForm.extend({ balanceSeen: fields.flag.default(false) });

/** What to tell an owner whose business owes commission, or is in credit. */
async function balanceWarning(visit: Visit, profile: ProfileRecord): Promise<string | undefined> {
  const { user, business } = profile;
  if (!business || !can(user, 'viewCommission')) return undefined;
  const context = { ...visit, administrator: null };
  const [merchant] = await listBalances(context, { merchantId: business.id });
  if (!merchant?.balanceCents) return undefined;

  const { currency } = await visit.db.settings.get();
  const amount = new Format(visit.language, currency).money(Math.abs(merchant.balanceCents));
  const state = merchant.balanceCents > 0 ? 'owes' : 'inCredit';
  return visit.t(`deletion.${state}`, { name: business.name, amount });
}

function LastQuestion(props: { warning: string; email: string; code: string }): ReactElement {
  const { warning, ...proof } = props;
  const visit = useVisit();
  const { t } = visit;
  return (
    <PublicLayout title={t('site.pages.deleteAccount')}>
      <Card>
        <Form
          name="enterCode"
          hidden={{ ...proof, balanceSeen: 'true' }}
          look="destructive"
          submit={t('deletion.submit')}
        >
          <p className="notice warning">{warning}</p>
        </Form>
        <a className="button" href={hrefHere(visit)}>
          {t('deletion.keep')}
        </a>
      </Card>
    </PublicLayout>
  );
}

export const deleteAccountPage: Page = {
  path: PAGE_PATHS.deleteAccount,
  view: async ({ t }) => (
    <PublicLayout title={t('site.pages.deleteAccount')} lead={t('deletion.lead')}>
      <Card>
        <CodeForms
          sentTo={(email) => t('deletion.sent', { email })}
          submit={t('deletion.submit')}
          look="destructive"
        />
      </Card>
      <Card title={t('deletion.effects')}>
        <Points
          texts={(['erased', 'business', 'kept', 'merchant', 'suspended'] as const).map((point) =>
            t(`privacy.deletion.${point}`),
          )}
        />
      </Card>
    </PublicLayout>
  ),
  forms: {
    async sendCode(visit) {
      const { request, language } = visit;
      const { email } = readForm(addressForm, request.body);
      await sendCode(visit, { purpose: 'deletion', email, language }, request.ip ?? '');
      return deleteAccountPage.view(visit);
    },

    async enterCode(visit) {
      const { t, db, request } = visit;
      const { balanceSeen, ...proof } = readForm(deletionForm, request.body);
      const typed = { purpose: 'deletion', ...proof } as const;
      await checkCode(visit, typed, request.ip ?? '');
      const profile = await db.users.findByEmail(proof.email);
      const warning = profile && !balanceSeen && (await balanceWarning(visit, profile));
      if (warning) return <LastQuestion warning={warning} {...proof} />;

      await redeemCode(visit, typed, request.ip ?? '');
      if (profile) await deleteAccount(visit, profile.user.id);
      const lead = t('deletion.done', { email: displayEmail(proof.email) });
      return <PublicLayout title={t(profile ? 'deletion.deleted' : 'deletion.none')} lead={lead} />;
    },
  },
};
