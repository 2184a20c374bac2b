import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { pickByName } from '@/utils/pick-by-name';

import { Card } from './card';
import { Icon, IconPlate } from './icon';
import { Column, Row } from './layout';
import { Text, type Ink } from './text';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress(): void;
}

const MENU_TONES = ['primary', 'lagoon', 'berry', 'plum'] as const;

export function MenuRow({
  icon,
  tone = pickByName(icon, MENU_TONES),
  title,
  detail,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.menu}>
      <Row>
        <IconPlate name={icon} tone={tone} shape="pebble" size={42} />
        <Column fill>
          <Text variant="button">{title}</Text>
          {detail && (
            <Text variant="detail" ink="neutral">
              {detail}
            </Text>
          )}
        </Column>
        <Icon name="forward" size={18} />
      </Row>
    </Card>
  );
}

export function FactRow({
  label,
  value,
  ink,
}: {
  label: string;
  value: string;
  ink?: Ink;
}): ReactNode {
  return (
    <Row accessible style={styles.fact}>
      <Text variant="detail" ink="neutral">
        {label}
      </Text>
      <Text variant="label" ink={ink} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** A line of small text behind an icon. */
export function IconLine({
  icon,
  ink = 'neutral',
  numberOfLines,
  children,
}: {
  icon: IconName;
  ink?: Ink;
  numberOfLines?: number;
  children: string;
}): ReactNode {
  return (
    <Row gap="sm" style={styles.line}>
      <Icon name={icon} ink={ink} />
      <Text variant="detail" ink={ink} numberOfLines={numberOfLines}>
        {children}
      </Text>
    </Row>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  menu: { padding: space.md },
  fact: { justifyContent: 'space-between' },
  // The label wraps first, so that an amount is never split.
  value: { textAlign: 'right', flexShrink: 0, maxWidth: '65%' },
  line: { maxWidth: '100%', alignItems: 'flex-start' },
  section: { marginTop: space.sm },
});
