import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Avatar } from './avatar';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  name: string;
  logoUrl?: string | null;
  children?: ReactNode;
}

/** The top of a page about one person or business. */
export function Portrait({ name, logoUrl, children }: Props): ReactNode {
  return (
    <Column gap="sm" centered style={styles.portrait}>
      <Avatar name={name} logoUrl={logoUrl} size={88} />
      <Text variant="title" role="heading" centered style={styles.name}>
        {name}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  portrait: { marginBottom: space.xs },
  name: { alignSelf: 'stretch' },
});
