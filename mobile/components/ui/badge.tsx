import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, space, tones, type Tone } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Badge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant="caption" ink={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
