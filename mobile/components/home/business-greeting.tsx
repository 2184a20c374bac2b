import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Column, Notice, Text } from '@/components/ui';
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
      <Column>
        <Text variant="title" role="heading" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="detail" ink="neutral">
          {date}
        </Text>
      </Column>
      {!business.active && (
        <Notice tone="warning" icon="alert" title={errorText({ code: 'business_suspended' })} />
      )}
    </>
  );
}
