import type { ReactElement, ReactNode } from 'react';
import { v7 as newId } from 'uuid';

import type { MerchantAccount } from '../../../features/balances/records';
import type { LedgerEntryRecord } from '../../../features/ledger/records';
import { dayIn } from '../../../zones';
import { Card } from '../../parts/card';
import { ConfirmedForm, Field, Form } from '../../parts/form';
import { Badge } from '../parts/facts';
import { Table } from '../parts/table';
import { useOffice } from '../visit';

// Each form carries the id of the entry that it will make, so that sending it twice makes one.

export function PaymentCard({ timeZone }: MerchantAccount): ReactElement {
  const { t, now, settings } = useOffice();
  const today = dayIn(now, timeZone);
  return (
    <Card title={t('office.payment.title')}>
      <Form
        name="recordPayment"
        hidden={{ id: newId() }}
        look="ticket"
        submit={t('office.payment.submit')}
      >
        <p>{t('office.payment.consequence')}</p>
        <div className="fields">
          <Field
            name="amount"
            label={`${t('office.amount')} (${settings.currency})`}
            hint={t('office.payment.withoutTax')}
            inputMode="decimal"
            autoComplete="off"
            required
          />
          <Field
            name="paidOn"
            type="date"
            label={t('office.payment.paidOn')}
            initial={today}
            max={today}
          />
        </div>
        <Field name="note" label={t('office.payment.note')} hint={t('office.account.noteHint')} />
      </Form>
    </Card>
  );
}

function Reversal({ id, kind, amountCents, reversed }: LedgerEntryRecord): ReactNode {
  const { t, format } = useOffice();
  if (kind === 'reversal') return null;
  if (reversed) return <Badge tone="neutral">{t('office.reverse.reversed')}</Badge>;
  const amount = format.money(amountCents);
  return (
    <ConfirmedForm
      name="reverse"
      subject={id}
      hidden={{ id: newId() }}
      look="destructive"
      label={t('office.reverse.open')}
      consequence={t('office.reverse.consequence', { amount })}
      submit={t('office.reverse.submit', { amount })}
    >
      <Field name="note" label={t('office.reverse.note')} hint={t('office.account.noteHint')} />
    </ConfirmedForm>
  );
}

export function Entries({ entries }: MerchantAccount): ReactElement {
  const { t, format } = useOffice();
  return (
    <Card title={t('office.account.entries')}>
      <Table
        rows={entries}
        empty={t('office.account.noEntries')}
        columns={[
          {
            heading: t('office.account.entry'),
            cell: ({ kind, note }) => (
              <>
                {t(`office.account.kind.${kind}`)}
                <small className="typed">{note}</small>
              </>
            ),
          },
          { heading: t('office.when'), cell: ({ day }) => format.day(day) },
          {
            heading: t('office.amount'),
            kind: 'number',
            cell: ({ amountCents }) => format.money(amountCents),
          },
          {
            heading: t('office.action'),
            kind: 'unlabelled',
            cell: (entry) => <Reversal {...entry} />,
          },
        ]}
      />
    </Card>
  );
}
