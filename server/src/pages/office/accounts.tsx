import { displayEmail, fields } from '@ospiva/contract';
import { z } from 'zod';

import { OfficeLayout } from './layout';
import { Facts } from './parts/facts';
import { Link } from './parts/navigation';
import { confirm, type OfficePage } from './visit';
import { ApiError } from '../../errors';
import { changeEmailAsAdministrator } from '../../features/profile/email-change';
import { readForm } from '../../read-form';
import { Card } from '../parts/card';
import { EmailField, Form } from '../parts/form';

const changeForm = z.object({
  oldEmail: fields.email,
  email: fields.email,
  confirmed: fields.flag.default(false),
});

export const accountsPage: OfficePage = {
  path: '/office/accounts',
  view: async ({ t }) => (
    <OfficeLayout section="accounts">
      <div className="reading">
        <Card title={t('office.mailbox.title')}>
          <p>{t('office.mailbox.lead')}</p>
          <Form name="changeEmail" look="ticket" submit={t('office.mailbox.review')}>
            <EmailField
              name="oldEmail"
              label={t('office.mailbox.old')}
              autoComplete="off"
              required
            />
            <EmailField name="email" label={t('office.mailbox.new')} autoComplete="off" required />
          </Form>
        </Card>
      </div>
    </OfficeLayout>
  ),
  forms: {
    /** First shows whose account it is, and then, once that is confirmed, changes it. */
    async changeEmail(visit) {
      const { t, db, request } = visit;
      const { oldEmail, email, confirmed } = readForm(changeForm, request.body);
      if (confirmed) {
        const change = await changeEmailAsAdministrator(visit, { from: oldEmail, to: email });
        const outcome = change.oldAddressTold ? 'done' : 'doneUntold';
        return confirm(visit, t(`office.mailbox.${outcome}`));
      }

      const { user, business } = (await db.users.findByEmail(oldEmail)) ?? {};
      if (!user?.role) {
        const details = { email: displayEmail(oldEmail) };
        throw ApiError.from({ code: 'unknown_account', details, field: 'oldEmail' });
      }
      return (
        <OfficeLayout section="accounts">
          <div className="reading">
            <Card title={t('office.mailbox.question')}>
              <Facts
                facts={[
                  [
                    t('office.listing.type'),
                    t(`office.roles.${user.isStaff ? 'staff' : user.role}`),
                  ],
                  [t('office.mailbox.name'), user.name !== business?.name && user.name],
                  [t('office.business'), business?.name],
                  [t('office.mailbox.old'), displayEmail(oldEmail)],
                  [t('office.mailbox.new'), displayEmail(email)],
                ]}
              />
              <Form
                name="changeEmail"
                hidden={{ oldEmail, email, confirmed: 'true' }}
                look="destructive"
                submit={t('office.mailbox.submit')}
              >
                <p className="notice warning">{t('office.mailbox.consequence')}</p>
              </Form>
              <Link to={accountsPage.path} className="button">
                {t('office.mailbox.cancel')}
              </Link>
            </Card>
          </div>
        </OfficeLayout>
      );
    },
  },
};
