import { displayEmail, sumBy } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { Recipients } from './recipients';
import { listBalances } from '../../../features/balances/service';
import { requestAddress } from '../../../features/payment-requests/records';
import { requestPayments } from '../../../features/payment-requests/service';
import { hrefTo } from '../../links';
import { Card } from '../../parts/card';
import { Form } from '../../parts/form';
import { OfficeLayout } from '../layout';
import { Link } from '../parts/navigation';
import type { OfficePage, OfficeVisit } from '../visit';

/** The address has `?all=true`, or a `merchant` for each one that was ticked. */
function chosenMerchants({ request: { query } }: OfficeVisit): string[] | 'all' {
  return query.all ? 'all' : [query.merchant ?? []].flat().map(String);
}

/** Says who will be asked for how much, before any email goes. */
export const newRequestPage: OfficePage = {
  path: '/office/requests/new',
  async view(visit) {
    const { t, format, settings } = visit;
    const chosen = chosenMerchants(visit);
    const merchants = (await listBalances(visit)).filter(
      ({ merchantId, canBeAsked }) =>
        canBeAsked && (chosen === 'all' || chosen.includes(merchantId)),
    );
    const count = merchants.length;
    const amount = format.money(sumBy(merchants, ({ dueCents }) => dueCents));
    const recipients = merchants.map((merchant) => ({
      merchantId: merchant.merchantId,
      name: merchant.name,
      email: displayEmail(requestAddress(merchant) ?? ''),
      amountCents: merchant.dueCents,
      request: merchant.lastRequest,
    }));

    if (count === 0) {
      return (
        <OfficeLayout section="balances" title={t('office.request.title')}>
          <Card>
            <p>{t('office.request.nobody')}</p>
            <Link to="/office/balances" className="button">
              {t('office.request.back')}
            </Link>
          </Card>
        </OfficeLayout>
      );
    }
    return (
      <OfficeLayout section="balances" title={t('office.request.title')}>
        <Card title={t('office.request.summary', { count, amount })}>
          <p>{t('office.request.consequence')}</p>
          {settings.howToPay ? (
            <blockquote>{settings.howToPay}</blockquote>
          ) : (
            <p className="notice warning">
              {t('office.request.noHowToPay')}{' '}
              <Link to="/office/settings">{t('office.menu.settings')}</Link>
            </p>
          )}
          <Form
            name="send"
            hidden={{ batchId: newId() }}
            look="ticket"
            submit={t('office.request.send', { count })}
          />
        </Card>
        <Recipients requestHeading={t('office.balances.lastAsked')} recipients={recipients} />
      </OfficeLayout>
    );
  },
  forms: {
    async send(visit) {
      const { batchId } = visit.request.body;
      await requestPayments(visit, { batchId, merchantIds: chosenMerchants(visit) });
      visit.response.redirect(303, hrefTo(visit, `/office/requests/${batchId}`));
    },
  },
};
