import type { OwnVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Avatar, Column, HeroCard, Icon, Row, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

interface Props {
  voucher: OwnVoucher;
  onPress(): void;
}

/** The active voucher on the guest's Home, drawn as a ticket. */
export function ActiveVoucherCard({ voucher, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { merchant } = voucher;
  return (
    <HeroCard onPress={onPress}>
      <Row>
        <Column fill>
          <Text variant="label" ink="inverse">
            {t('voucher.active')}
          </Text>
          <Text variant="figure" ink="inverse">
            {t('common.percentOff', { percent: voucher.discountPercent })}
          </Text>
          <Text variant="strong" ink="inverse" numberOfLines={2}>
            {merchant.name}
          </Text>
        </Column>
        <Avatar {...merchant} size={56} />
      </Row>
      <View aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <Column fill>
          <Svg width="100%" height={2}>
            <Line
              x1={6}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.primaryPale}
              strokeWidth={1.5}
              strokeDasharray="5 6"
            />
          </Svg>
        </Column>
        <View style={styles.notch} />
      </View>
      <Row>
        <Icon name="qr" size={32} ink="inverse" />
        <Column fill>
          <Text variant="button" ink="inverse">
            {t('voucher.show')}
          </Text>
          <Text variant="caption" ink="inverse">
            {t('voucher.validUntil', { day: format.day(voucher.expiresOn) })}
          </Text>
        </Column>
        <Icon name="forward" ink="inverse" />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -32,
    marginVertical: -4,
  },
  notch: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.page },
});
