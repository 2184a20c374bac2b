import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Badge, IconLine, Portrait } from '@/components/ui';
import { useFormat } from '@/i18n/format';

/** The top of a business's own page. */
export function BusinessPortrait({ business }: { business: Business }): ReactNode {
  const format = useFormat();
  const { name, logoUrl } = business;
  return (
    <Portrait name={name} logoUrl={logoUrl}>
      <Badge tone="primary" label={format.kind(business)} />
      <IconLine icon="place">{format.address(business)}</IconLine>
    </Portrait>
  );
}
