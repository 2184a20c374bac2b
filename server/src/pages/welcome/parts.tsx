import type { Business } from '@ospiva/contract';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';

const STEPS = ['install', 'checkIn', 'save'] as const;

export function Steps({ t }: { t: TFunction }): ReactElement {
  return (
    <ol className="steps">
      {STEPS.map((step) => (
        <li key={step}>{t(`guestWelcome.steps.${step}`)}</li>
      ))}
    </ol>
  );
}

interface TicketProps {
  partner: Business;
  /** What follows the name. */
  children: ReactNode;
}

export function PartnerTicket({ partner, children }: TicketProps): ReactElement {
  const { name, discountPercent, closedUntil, logoUrl } = partner;
  return (
    <li className={closedUntil ? 'partner closed' : 'partner'}>
      <b>{`−${discountPercent}%`}</b>
      <div>
        {logoUrl && <img src={logoUrl} alt="" loading="lazy" />}
        <strong>{name}</strong>
        {children}
      </div>
    </li>
  );
}
