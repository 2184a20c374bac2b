import { CATEGORY_NAMES, displayEmail, fields } from '@ospiva/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Contents } from './contents';
import { BusinessFrame, findSubject } from './frame';
import { presentBusiness } from '../../../features/businesses/present';
import type { BusinessRecord } from '../../../features/businesses/records';
import { REMOVABLE_PARTS } from '../../../features/moderation/records';
import {
  identityDigest,
  removeFromListing,
  setBusinessActive,
  setBusinessVerified,
} from '../../../features/moderation/service';
import { listReports } from '../../../features/reports/service';
import { readForm } from '../../../read-form';
import { Card } from '../../parts/card';
import { ConfirmedForm, Form } from '../../parts/form';
import { Facts } from '../parts/facts';
import { readListQuery } from '../parts/navigation';
import { reportForms, ReportList } from '../reports';
import { confirm, idInPath, useOffice, type OfficePage } from '../visit';

const REPORTS_SHOWN = 3;

const verificationForm = z.object({ verified: fields.flag, identity: z.string() });
const suspensionForm = z.object({ active: fields.flag });
const removalForm = z.object({ subject: z.enum(REMOVABLE_PARTS) });

function Decisions({ business }: { business: BusinessRecord }): ReactElement {
  const { t } = useOffice();
  const { verified, active } = business;
  const mark = verified ? 'unverify' : 'verify';
  const suspension = active ? 'suspend' : 'restore';
  return (
    <Card title={t('office.state')}>
      <Form
        name="setVerified"
        hidden={{ verified: String(!verified), identity: identityDigest(business) }}
        look={verified ? 'outline' : 'solid'}
        submit={t(`office.${mark}.submit`)}
      >
        <p>{t(`office.${mark}.consequence`)}</p>
      </Form>
      <ConfirmedForm
        name="setActive"
        hidden={{ active: String(!active) }}
        look={active ? 'destructive' : 'solid'}
        label={t(`office.${suspension}.open`)}
        consequence={t(`office.${suspension}.consequence`)}
        submit={t(`office.${suspension}.submit`)}
      />
    </Card>
  );
}

function Listing({ business, email }: { business: BusinessRecord; email: string }): ReactElement {
  const visit = useOffice();
  const { t, format, language } = visit;
  const listing = presentBusiness(visit, business);
  const { type, category, address, city, discountPercent, closedUntil } = listing;
  return (
    <>
      <div className="columns">
        <Card title={t(`office.roles.${type}`)}>
          <Facts
            facts={[
              [t('office.address'), `${address}, ${city}`],
              [t('office.listing.category'), category && CATEGORY_NAMES[category][language]],
              [t('office.listing.discount'), discountPercent && `${discountPercent}%`],
              [t('office.listing.closedUntil'), closedUntil && format.day(closedUntil)],
              [t('office.listing.timeZone'), business.timeZone],
              [t('office.listing.owner'), displayEmail(email)],
              [t('office.listing.id'), business.id],
            ]}
          />
        </Card>
        <Decisions business={business} />
      </div>
      <Contents {...listing} />
    </>
  );
}

export const listingPage: OfficePage = {
  path: '/office/businesses/:id',
  async view(visit) {
    const subject = await findSubject(visit);
    const { business } = subject;
    const filter = { closed: false, businessId: business.id };
    const reports = await listReports(visit, filter, {
      ...readListQuery(visit),
      limit: REPORTS_SHOWN,
    });
    return (
      <BusinessFrame {...subject}>
        <ReportList {...reports} />
        {business.email ? (
          <Listing business={business} email={business.email} />
        ) : (
          <p className="notice neutral">{visit.t('office.listing.erased')}</p>
        )}
      </BusinessFrame>
    );
  },
  forms: {
    ...reportForms,
    async setVerified(visit) {
      const { verified, identity } = readForm(verificationForm, visit.request.body);
      await setBusinessVerified(visit, idInPath(visit), verified, identity);
      confirm(visit, visit.t(verified ? 'office.verify.done' : 'office.unverify.done'));
    },
    async setActive(visit) {
      const { active } = readForm(suspensionForm, visit.request.body);
      await setBusinessActive(visit, idInPath(visit), active);
      confirm(visit, visit.t(active ? 'office.restore.done' : 'office.suspend.done'));
    },
    async remove(visit) {
      const { subject } = readForm(removalForm, visit.request.body);
      await removeFromListing(visit, idInPath(visit), subject);
      confirm(visit, visit.t('office.remove.done'));
    },
  },
};
