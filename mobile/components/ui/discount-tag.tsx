import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** A discount on a yellow price tag. One that the reader cannot use is grey, with a padlock. */
export function DiscountTag({
  percent,
  unavailable,
}: {
  percent: number;
  unavailable?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t(unavailable ? 'common.percentUnavailable' : 'common.percentOff', { percent })}
      gap="xs"
      style={[styles.tag, unavailable && styles.unavailable]}
    >
      {unavailable ? <Icon name="lock" size={12} /> : <View style={styles.eyelet} />}
      <Text
        variant={unavailable ? 'label' : 'button'}
        ink={unavailable ? 'neutral' : 'plain'}
        maxFontSizeMultiplier={1.4}
      >
        {t('common.minusPercent', { percent })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 6,
    borderTopLeftRadius: radii.button,
    borderBottomLeftRadius: radii.button,
    // The rim sets it off from a picture.
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.sun,
  },
  unavailable: { backgroundColor: tones.neutral.tint },
  eyelet: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.page },
});
