import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { MARK } from '@/constants/mark';
import { colors } from '@/constants/theme';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Svg aria-hidden width={36} height={36} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.primary} />
        <Path d={MARK.doorway} fill={colors.onPrimary} />
        <Path
          d={MARK.percent}
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={MARK.percentWidth}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="title" ink="primary" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
