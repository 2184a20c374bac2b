import type { ReactElement, ReactNode } from 'react';

import { orNotFound } from '../../../errors';
import type { MerchantAccount } from '../../../features/balances/records';
import { getAccount } from '../../../features/balances/service';
import type { BusinessRecord } from '../../../features/businesses/records';
import { OfficeLayout } from '../layout';
import { Badge } from '../parts/facts';
import { Link, Tab } from '../parts/navigation';
import { idInPath, useOffice, type OfficeVisit } from '../visit';

interface Subject {
  business: BusinessRecord & { email: string | null };
  /** A merchant's. It outlives the listing. */
  account?: MerchantAccount;
}

export async function findSubject(visit: OfficeVisit): Promise<Subject> {
  const business = orNotFound(await visit.db.moderation.findBusiness(idInPath(visit)));
  return { business, account: await getAccount(visit, business.id) };
}

interface StandingProps {
  active: boolean;
  verified?: boolean;
  closed?: boolean;
}

export function Standing({ active, verified, closed }: StandingProps): ReactElement {
  const { t } = useOffice();
  if (closed) return <Badge tone="neutral">{t('office.closed')}</Badge>;
  if (!active) return <Badge tone="danger">{t('office.suspended')}</Badge>;
  if (verified) return <Badge tone="success">{t('office.verified')}</Badge>;
  return <Badge tone="warning">{t('office.unverified')}</Badge>;
}

/** The name and the tabs that a business's pages share. */
export function BusinessFrame({
  business,
  account,
  children,
}: Subject & { children: ReactNode }): ReactElement {
  const { t } = useOffice();
  const home = `/office/businesses/${business.id}`;
  return (
    <OfficeLayout
      section="businesses"
      title={business.name || account?.name || t('office.closedBusiness')}
      badges={<Standing {...business} />}
    >
      <nav className="row chips" aria-label={t('office.business')}>
        <Tab to={home}>{t('office.listing.title')}</Tab>
        {account && <Tab to={`${home}/account`}>{t('office.account.title')}</Tab>}
        {account && <Tab to={`${home}/vouchers`}>{t('office.measures.voucherCount')}</Tab>}
        <Link to="/office/log" query={{ business: business.id }}>
          {t('office.menu.log')}
        </Link>
      </nav>
      {children}
    </OfficeLayout>
  );
}
