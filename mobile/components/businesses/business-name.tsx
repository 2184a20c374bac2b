import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Row, Text, VerifiedMark } from '@/components/ui';

export function BusinessName({ name, verified }: Pick<Business, 'name' | 'verified'>): ReactNode {
  return (
    <Row gap="xs">
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      {verified && <VerifiedMark />}
    </Row>
  );
}
