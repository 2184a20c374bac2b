import type { BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Row, Text, VerifiedMark } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Props {
  business: BusinessSummary;
  children: ReactNode;
}

/** A business's picture and name, with the whole width beside the picture left for words. */
export function PartnerLine({ business, children }: Props): ReactNode {
  const format = useFormat();
  return (
    <Row style={styles.line}>
      <Avatar {...business} size={44} />
      <Column fill>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {format.name(business)}
          </Text>
          {business.verified && <VerifiedMark />}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
