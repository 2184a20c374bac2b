import { displayEmail, formatPhone } from '@ospiva/contract';
import type { ReactElement } from 'react';

import type { Operator } from '../../features/settings/records';
import { useVisit } from '../page';

/** An address may hold `&` or `?`, which would otherwise start the link's headers. */
function mailto(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** As much as the operator has published about themselves. */
export function Contact({ name, address, email, phone }: Operator): ReactElement {
  const { t } = useVisit();
  return (
    <>
      {(name ?? address) && (
        <address className="typed">
          <strong>{name}</strong>
          <p>{address}</p>
        </address>
      )}
      <div className="row links">
        {email && <a href={mailto(email)}>{displayEmail(email)}</a>}
        {phone && <a href={`tel:${phone}`}>{formatPhone(phone)}</a>}
        {!email && !phone && <p className="soft">{t('site.noContact')}</p>}
      </div>
    </>
  );
}
