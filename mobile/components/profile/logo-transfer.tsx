import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FailureNotice, Footer } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import type { LogoDraft } from '@/store/logo';

interface Props {
  logo: LogoDraft;
  saving: boolean;
  onRetry(): void;
  onSkip(): void;
}

/** Takes the Save button's place while a logo is going up, or has failed to. */
export function LogoTransfer({ logo, saving, onRetry, onSkip }: Props): ReactNode {
  const { t } = useTranslation();
  if (logo.progress === null) {
    return (
      <Footer>
        <FailureNotice error={logo.saveError} detail={t('logo.failed')} />
        <Button icon="retry" label={t('logo.retry')} busy={saving} onPress={onRetry} />
        <Button
          variant="text"
          tone="neutral"
          label={t('logo.skip')}
          disabled={saving}
          onPress={onSkip}
        />
      </Footer>
    );
  }
  const percent = Math.round(logo.progress * 100);
  return (
    <Footer>
      <View
        role="progressbar"
        aria-label={t('logo.uploading')}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Button busy label={t('logo.uploading')} onPress={onRetry} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.border },
  done: { height: 6, backgroundColor: colors.primary },
});
