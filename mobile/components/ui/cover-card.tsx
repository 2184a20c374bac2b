import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { Logo } from './avatar';
import { Card } from './card';
import { Cover, type Pictured } from './cover';
import { Column, Row } from './layout';

interface Props {
  business: Pictured;
  /** A tile has its picture above its words, and a row beside them. */
  layout: 'tile' | 'row';
  /** A discount: on a tile's picture, and under a row's words, whose picture it would hide. */
  tag?: ReactNode;
  children: ReactNode;
  style?: ViewProps['style'];
  onPress?(): void;
}

/** A card led by a business's cover, with its logo on it. */
export function CoverCard({ business, layout, tag, children, style, onPress }: Props): ReactNode {
  const isRow = layout === 'row';
  return (
    <Card onPress={onPress} style={[styles.card, isRow && styles.sideways, style]}>
      <View style={[styles.picture, styles[layout]]}>
        <Cover business={business} style={StyleSheet.absoluteFill} />
        <View>{!isRow && tag}</View>
        {business.logoUrl && (
          <Logo business={business} size={isRow ? 30 : 40} maxWidth={isRow ? 66 : 96} />
        )}
      </View>
      <Column gap="xs" fill={isRow} style={styles.words}>
        {children}
        {isRow && tag && <Row>{tag}</Row>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  sideways: { flexDirection: 'row' },
  picture: { alignItems: 'flex-start', justifyContent: 'space-between' },
  tile: { width: '100%', aspectRatio: 2, minHeight: 108, padding: space.sm },
  row: { width: '32%', minHeight: 104, padding: 6 },
  words: { justifyContent: 'center', padding: space.md },
});
