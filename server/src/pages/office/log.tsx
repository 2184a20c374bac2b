import { displayEmail, fields, LIMITS } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { OfficeLayout } from './layout';
import { Time } from './parts/facts';
import { BusinessLink, Link, Pager, readListQuery } from './parts/navigation';
import { Table } from './parts/table';
import { useOffice, type OfficePage } from './visit';
import type { AuditAction } from '../../features/audit/records';
import { listActions } from '../../features/audit/service';
import { readForm } from '../../read-form';
import { hrefHere } from '../links';
import { Card } from '../parts/card';

/** Stands in the address for the command, which has no administrator. */
const COMMAND = 'command';
const FOLDED_FROM_LENGTH = 120;

/** Their values are logged as `4.50`. */
const MONEY_ACTIONS: AuditAction[] = [
  'settings.commissionCents',
  'payment_requested',
  'payment_recorded',
  'entry_reversed',
  'voucher_credited',
];

const logQuery = z.object({
  by: fields.line(LIMITS.emailLength).optional(),
  business: fields.id.optional(),
});

function Value({ action, value }: { action: AuditAction; value: string | null }): ReactNode {
  const { t, format } = useOffice();
  if (!value) return null;
  if (MONEY_ACTIONS.includes(action)) return format.money(Math.round(Number(value) * 100));
  if (action === 'months_settled') return format.monthTitle(value);
  if (value.length < FOLDED_FROM_LENGTH) return <p className="typed">{value}</p>;
  return (
    <details>
      <summary>{t('office.log.text')}</summary>
      <p className="typed">{value}</p>
    </details>
  );
}

export const logPage: OfficePage = {
  path: '/office/log',
  async view(visit) {
    const { t, request, timeZone } = visit;
    const { by, business: businessId } = readForm(logQuery, request.query);
    const filter = { administrator: by === COMMAND ? null : by, businessId };
    const { items, nextCursor } = await listActions(visit, filter, readListQuery(visit));

    return (
      <OfficeLayout section="log">
        <p>{t('office.log.lead', { timeZone })}</p>
        {(by ?? businessId) && (
          <p className="notice info">
            {t(businessId ? 'office.log.oneBusiness' : 'office.log.oneAuthor')}{' '}
            <Link to={logPage.path}>{t('office.log.showAll')}</Link>
          </p>
        )}
        <Card>
          <Table
            rows={items}
            empty={t('office.log.empty')}
            columns={[
              {
                heading: t('office.action'),
                cell: ({ action, business }) => (
                  <>
                    {t(`office.log.actions.${action}`)}
                    <small>{business && <BusinessLink business={business} />}</small>
                  </>
                ),
              },
              {
                heading: t('office.log.who'),
                cell: ({ administrator, createdAt }) => (
                  <>
                    <a href={hrefHere(visit, { by: administrator ?? COMMAND, cursor: null })}>
                      {administrator ? displayEmail(administrator) : t('office.log.command')}
                    </a>
                    <small>
                      <Time instant={createdAt} />
                    </small>
                  </>
                ),
              },
              {
                heading: t('office.log.before'),
                cell: ({ action, before }) => <Value action={action} value={before} />,
              },
              {
                heading: t('office.log.after'),
                cell: ({ action, after }) => <Value action={action} value={after} />,
              },
            ]}
          />
          <Pager nextCursor={nextCursor} />
        </Card>
      </OfficeLayout>
    );
  },
};
