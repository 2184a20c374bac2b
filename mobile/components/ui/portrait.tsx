import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space } from '@/constants/theme';

import { Avatar, Logo } from './avatar';
import { Cover, type Pictured } from './cover';
import { Column } from './layout';
import { Text } from './text';

const AVATAR_SIZE = 72;

/** The top of a page about one person, or about one business, whose logo lies on its cover. */
export function Portrait({ children, ...party }: Pictured & { children?: ReactNode }): ReactNode {
  const isBusiness = party.logoUrl !== undefined;
  return (
    <Column gap="sm" centered={!isBusiness} style={[styles.portrait, isBusiness && styles.leading]}>
      {isBusiness ? (
        <Cover business={party} style={styles.cover} />
      ) : (
        <Avatar name={party.name} size={AVATAR_SIZE} />
      )}
      {party.logoUrl && (
        <View style={styles.onCover}>
          <Logo business={party} size={AVATAR_SIZE} maxWidth={2 * AVATAR_SIZE} />
        </View>
      )}
      <Text variant="title" role="heading" centered={!isBusiness} style={styles.name}>
        {party.name}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  portrait: { marginBottom: space.xs },
  leading: { alignItems: 'flex-start' },
  cover: { width: '100%', aspectRatio: 2, borderRadius: radii.hero },
  onCover: { marginTop: -AVATAR_SIZE * 0.75, marginLeft: space.md },
  name: { alignSelf: 'stretch' },
});
