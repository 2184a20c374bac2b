import type { ReactNode } from 'react';
import { v7 as newId } from 'uuid';

import { BusinessFrame, findSubject } from './frame';
import { orNotFound } from '../../../errors';
import { listAccountVouchers } from '../../../features/commission/account';
import type { LedgerEntryRecord } from '../../../features/ledger/records';
import { creditVoucher } from '../../../features/ledger/service';
import { Card } from '../../parts/card';
import { ConfirmedForm, Field } from '../../parts/form';
import { Badge } from '../parts/facts';
import { BusinessLink, Pager, readListQuery } from '../parts/navigation';
import { Table } from '../parts/table';
import { confirm, useOffice, type OfficePage } from '../visit';

interface CreditProps {
  id: string;
  commissionCents: number | null;
  credit: LedgerEntryRecord | null;
}

function Credit({ id, commissionCents, credit }: CreditProps): ReactNode {
  const { t, format } = useOffice();
  if (credit) {
    return (
      <>
        <Badge tone="success">{t('office.credit.credited')}</Badge>
        <small className="typed">{credit.note}</small>
      </>
    );
  }
  if (!commissionCents) return null;
  const amount = format.money(commissionCents);
  return (
    <ConfirmedForm
      name="credit"
      subject={id}
      hidden={{ id: newId() }}
      label={t('office.credit.open')}
      consequence={t('office.credit.consequence', { amount })}
      submit={t('office.credit.submit', { amount })}
    >
      <Field
        name="reason"
        label={t('office.credit.reason')}
        hint={t('office.credit.reasonHint')}
        required
      />
    </ConfirmedForm>
  );
}

export const vouchersPage: OfficePage = {
  path: '/office/businesses/:id/vouchers',
  async view(visit) {
    const { t, format, request, thisMonth } = visit;
    const subject = await findSubject(visit);
    const account = orNotFound(subject.account);
    const months = account.months.map(({ month }) => month);
    const month = months.find((each) => each === request.query.month) ?? months[0] ?? thisMonth;
    const page = await listAccountVouchers(visit, account.merchantId, month, readListQuery(visit));
    const money = (cents: number | null): string => format.money(cents ?? 0);

    return (
      <BusinessFrame {...subject}>
        <Card>
          {months.length > 0 && (
            <form className="search">
              <Field
                name="month"
                label={t('office.month')}
                initial={month}
                options={months.map((each) => [each, format.monthTitle(each)])}
              />
              <button className="button">{t('office.show')}</button>
            </form>
          )}
          <Table
            rows={page.items}
            empty={t('office.vouchers.empty')}
            columns={[
              {
                heading: t('office.vouchers.registered'),
                cell: ({ registeredLocal }) => registeredLocal && format.clock(registeredLocal),
              },
              {
                heading: t('office.roles.accommodation'),
                cell: ({ accommodation }) => <BusinessLink business={accommodation} />,
              },
              {
                heading: t('office.vouchers.purchase'),
                kind: 'number',
                cell: ({ purchaseCents }) => money(purchaseCents),
              },
              {
                heading: t('office.listing.discount'),
                kind: 'number',
                cell: ({ discountCents }) => money(discountCents),
              },
              {
                heading: t('office.measures.commissionCents'),
                kind: 'number',
                cell: ({ commissionCents }) => money(commissionCents),
              },
              {
                heading: t('office.action'),
                kind: 'unlabelled',
                cell: (each) => <Credit {...each} />,
              },
            ]}
          />
          <Pager nextCursor={page.nextCursor} />
        </Card>
      </BusinessFrame>
    );
  },
  forms: {
    async credit(visit) {
      const { id, subject: voucherId, reason } = visit.request.body;
      const { amountCents } = await creditVoucher(visit, { id, voucherId, reason });
      confirm(visit, visit.t('office.credit.done', { amount: visit.format.money(amountCents) }));
    },
  },
};
