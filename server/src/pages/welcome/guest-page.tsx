import { CATEGORY_NAMES, type Business } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { PartnerTicket, Steps } from './parts';
import { StoreLinks } from './store-links';
import { guestPageStyles } from './styles';
import type { Operator } from '../../features/settings/records';
import type { Welcome } from '../../features/welcome/service';
import { formatDay } from '../../i18n/format';
import { useVisit } from '../page';
import { PublicLayout } from '../public/layout';

function Partner({ partner }: { partner: Business }): ReactElement {
  const { t, language } = useVisit();
  const { category, address, city, conditions, closedUntil } = partner;
  const day = closedUntil && formatDay(closedUntil, language);
  return (
    <PartnerTicket partner={partner}>
      <small>{`${CATEGORY_NAMES[category ?? 'other'][language]} · ${address}, ${city}`}</small>
      {conditions && <small className="typed conditions">{conditions}</small>}
      {day && <span className="badge warning">{t('guestWelcome.closedUntil', { day })}</span>}
    </PartnerTicket>
  );
}

function Host({ host }: { host: Business }): ReactElement {
  const { name, address, city, description, logoUrl, coverUrl } = host;
  return (
    <section className="card host">
      {coverUrl && <img className="cover" src={coverUrl} alt="" />}
      <div>
        {logoUrl && <img src={logoUrl} alt="" />}
        <h2>{name}</h2>
        <small>{`${address}, ${city}`}</small>
      </div>
      {description && <p className="typed">{description}</p>}
    </section>
  );
}

interface Props {
  welcome: Welcome;
  operator: Operator;
}

export function GuestPage({ welcome: { host, partners }, operator }: Props): ReactElement {
  const { t } = useVisit();
  const count = partners.length;
  return (
    <PublicLayout
      title={t('guestWelcome.title', { name: host.name })}
      lead={count > 0 ? t('guestWelcome.lead', { count }) : t('guestWelcome.noPartners')}
      styles={guestPageStyles}
    >
      <Host host={host} />
      <section className="card">
        <h2>{t('guestWelcome.how')}</h2>
        <Steps t={t} />
        <StoreLinks operator={operator} />
      </section>
      {count > 0 && (
        <section className="stack">
          <h2>{t('guestWelcome.partners')}</h2>
          <ul className="partners">
            {partners.map((partner) => (
              <Partner key={partner.id} partner={partner} />
            ))}
          </ul>
        </section>
      )}
    </PublicLayout>
  );
}
