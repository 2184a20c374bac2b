import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap,
  fill,
  centered,
  style,
  ...props
}: LayoutProps & { centered?: boolean }): ReactNode {
  const spacing = gap && { gap: space[gap] };
  return (
    <View style={[spacing, fill && styles.fill, centered && styles.centered, style]} {...props} />
  );
}

export function Row({
  gap = 'md',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} centered style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
