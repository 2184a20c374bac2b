import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useOpenPage } from '@/hooks/use-open-page';

/** For someone who has no profile yet, and so no Profile screen. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          compact
          role="link"
          variant="text"
          label={t(`support.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
