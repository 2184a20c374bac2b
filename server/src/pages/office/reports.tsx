import { fields, type Page } from '@ospiva/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { OfficeLayout } from './layout';
import { Badge, Time } from './parts/facts';
import { BusinessLink, Choices, Pager, readChoice, readListQuery } from './parts/navigation';
import { confirm, useOffice, type OfficePage } from './visit';
import { removeInvitationMessage } from '../../features/moderation/service';
import type { ReportRecord } from '../../features/reports/records';
import { closeReport, listReports } from '../../features/reports/service';
import { readForm } from '../../read-form';
import { Card } from '../parts/card';
import { ConfirmedForm, Form } from '../parts/form';

const LISTS = ['open', 'closed'] as const;

const closingForm = z.object({ subject: fields.id });
const messageForm = z.object({ businessId: fields.id, agreementId: fields.id });

function Report({ id, business, invitation, closed, ...report }: ReportRecord): ReactElement {
  const { t } = useOffice();
  return (
    <Card>
      <div>
        <p className="row">
          <strong>
            <BusinessLink business={business} />
          </strong>
          <Badge tone={closed ? 'neutral' : 'danger'}>
            {t(invitation ? 'office.reports.ofInvitation' : 'office.reports.ofListing')}
          </Badge>
        </p>
        <small>
          {t(`office.reports.by.${report.reporterRole}`)}, <Time instant={report.createdAt} />
        </small>
      </div>
      <p className="typed">{report.reason}</p>
      {invitation && (
        <blockquote>
          <small>
            {t(invitation.message ? 'office.reports.message' : 'office.reports.noMessage')}
          </small>
          {invitation.message}
        </blockquote>
      )}
      <div className="row">
        {!closed && (
          <Form name="closeReport" subject={id} look="outline" submit={t('office.reports.close')} />
        )}
        {invitation?.message && (
          <ConfirmedForm
            name="removeMessage"
            subject={id}
            hidden={{ businessId: business.id, agreementId: invitation.id }}
            look="destructive"
            label={t('office.removeMessage.open')}
            consequence={t('office.removeMessage.consequence')}
            submit={t('office.removeMessage.submit')}
          />
        )}
      </div>
    </Card>
  );
}

export function ReportList({ items, nextCursor }: Page<ReportRecord>): ReactElement {
  return (
    <>
      {items.map((report) => (
        <Report key={report.id} {...report} />
      ))}
      <Pager nextCursor={nextCursor} />
    </>
  );
}

/** For each page that draws a `ReportList`. */
export const reportForms: OfficePage['forms'] = {
  async closeReport(visit) {
    await closeReport(visit, readForm(closingForm, visit.request.body).subject);
    confirm(visit, visit.t('office.reports.closed'));
  },
  async removeMessage(visit) {
    const { businessId, agreementId } = readForm(messageForm, visit.request.body);
    await removeInvitationMessage(visit, businessId, agreementId);
    confirm(visit, visit.t('office.removeMessage.done'));
  },
};

export const reportsPage: OfficePage = {
  path: '/office/reports',
  async view(visit) {
    const { t } = visit;
    const show = readChoice(visit, LISTS);
    const reports = await listReports(visit, { closed: show === 'closed' }, readListQuery(visit));
    return (
      <OfficeLayout section="reports">
        <div className="stack reading">
          <p>{t('office.reports.lead')}</p>
          <Choices choices={LISTS} labelOf={(name) => t(`office.reports.lists.${name}`)} />
          {reports.items.length === 0 && <Card>{t(`office.reports.empty.${show}`)}</Card>}
          <ReportList {...reports} />
        </div>
      </OfficeLayout>
    );
  },
  forms: reportForms,
};
