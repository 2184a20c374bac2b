import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { ContactButton } from '@/components/support/contact-button';
import { Banner, Notice } from '@/components/ui';
import { errorText } from '@/i18n/errors';

export function BusinessGreeting({
  business,
  date,
}: {
  business: Business;
  date: string;
}): ReactNode {
  return (
    <>
      <Banner title={business.name} detail={date} />
      {!business.active && (
        <Notice tone="warning" icon="alert" title={errorText({ code: 'business_suspended' })}>
          <ContactButton />
        </Notice>
      )}
    </>
  );
}
