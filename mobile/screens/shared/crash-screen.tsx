import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/palette';
import { i18n } from '@/i18n';

/** Uses no provider, font or shared component: any of them may be what failed. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View style={styles.screen}>
      <Text role="heading" style={styles.title}>
        {i18n.t('crash.title')}
      </Text>
      <Text style={styles.detail}>{i18n.t('crash.detail')}</Text>
      <Pressable role="button" onPress={resetErrorBoundary} style={styles.button}>
        <Text style={styles.label}>{i18n.t('crash.restart')}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: 16, padding: 32, backgroundColor: colors.page },
  title: { fontSize: 22, fontWeight: '600', textAlign: 'center', color: colors.text },
  detail: { fontSize: 16, textAlign: 'center', color: colors.textSoft },
  button: { padding: 16, borderRadius: 28, backgroundColor: colors.primary },
  label: { fontSize: 16, fontWeight: '600', textAlign: 'center', color: colors.onPrimary },
});
