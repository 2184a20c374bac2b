import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, space, tones } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** Side actions of equal rank, such as Directions, Call and Website. They wrap at large type. */
export function QuickActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" wrap>
      {children}
    </Row>
  );
}

export function QuickAction({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconName; label: string }): ReactNode {
  return (
    <Touchable style={styles.action} {...props}>
      <Icon name={icon} size={22} ink="primary" />
      <Text variant="label" ink="primary" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: tones.primary.tint,
  },
});
