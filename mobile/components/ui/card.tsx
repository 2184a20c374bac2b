import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Seafront } from '@/components/brand/ornaments';
import {
  colors,
  paints,
  radii,
  shadows,
  solidColor,
  space,
  tones,
  type Tone,
} from '@/constants/theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Colours a strip along the leading edge. */
  tone?: Tone;
  style?: ViewProps['style'];
}

export function Card({ children, onPress, tone, style }: CardProps): ReactNode {
  const content = (
    <>
      {tone && <View style={[styles.strip, { backgroundColor: solidColor(tone) }]} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

/** The pale lower part of a card, out to its edges. It must be the card's last child. */
export function CardFoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.foot}>{children}</View>;
}

/** The solid card for the one thing that matters most on a screen. */
export function HeroCard({
  children,
  onPress,
  tone = 'primary',
}: Omit<CardProps, 'style'>): ReactNode {
  return (
    <Card onPress={onPress} style={[styles.hero, { backgroundColor: tones[tone].ink }]}>
      <Seafront stripe={tone === 'success' ? paints.lime : paints.coral} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, zIndex: 1 },
  foot: {
    gap: space.sm,
    margin: -space.lg,
    marginTop: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
  },
  hero: {
    padding: 20,
    paddingTop: space.xxl,
    borderRadius: radii.hero,
    borderWidth: 0,
    boxShadow: 'none',
  },
});
