import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-clearance';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface ScreenProps {
  /** Gives the screen the usual header, with a way back. */
  title?: string;
  children: ReactNode;
}

export function Screen({ title, children }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and leaves the window its size, so it needs padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {title && <BackHeader title={title} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Stays at the bottom of a screen, above the keyboard: the place for the main action. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      {children}
    </Column>
  );
}

function BackHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={[styles.header, styles.ruled]}>
      <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
      <Text variant="strong" role="heading" centered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.counterweight} />
    </Row>
  );
}

/** The header of a tab, which has no way back. */
export function TabHeader({
  title,
  children,
}: {
  title: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row gap="sm" wrap style={styles.header}>
      {typeof title === 'string' ? (
        <Text variant="title" role="heading">
          {title}
        </Text>
      ) : (
        title
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.header,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  title: { flex: 1 },
  counterweight: { width: sizes.target },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
