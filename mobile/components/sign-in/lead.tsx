import type { ReactNode } from 'react';

import { Column, Text } from '@/components/ui';

/** The large opening words of a step on the way in. */
export function Lead({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text ink="neutral">{detail}</Text>
    </Column>
  );
}
