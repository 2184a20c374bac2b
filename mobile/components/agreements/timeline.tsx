import type { Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, IconPlate, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, space, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/store/runtime';
import { eventsOf, partnerIn, type AgreementEvent } from '@/utils/agreements';

const MARKERS: Record<AgreementEvent['kind'], { name: IconName; tone: Tone }> = {
  invited: { name: 'mail', tone: 'primary' },
  accepted: { name: 'done', tone: 'success' },
  declined: { name: 'stop', tone: 'danger' },
  withdrawn: { name: 'stop', tone: 'neutral' },
  ended: { name: 'stop', tone: 'neutral' },
};
const MARKER_SIZE = 36;

export function Timeline({ agreement }: { agreement: Agreement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const name = format.name(partnerIn(agreement, role));
  return (
    <Card style={styles.card}>
      {eventsOf(agreement).map(({ kind, at, by }, index, events) => (
        <Row key={kind} accessible style={styles.event}>
          {index < events.length - 1 && <View style={styles.thread} />}
          <IconPlate {...MARKERS[kind]} shape="disc" size={MARKER_SIZE} />
          <Column fill>
            <Text variant="label">
              {t(`agreements.${by === role ? 'byYou' : 'byPartner'}.${kind}`, { name })}
            </Text>
            <Text variant="caption" ink="neutral">
              {format.day(at)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  event: { alignItems: 'flex-start' },
  thread: {
    position: 'absolute',
    top: MARKER_SIZE,
    bottom: -space.lg,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
});
