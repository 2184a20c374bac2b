import { groupCode } from '@ospiva/contract';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Column, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useInFront } from '@/hooks/use-in-front';
import { useRuntime } from '@/store/runtime';

/** Both kinds of code fit the smallest QR, which is 21 modules across. */
const MODULES = 21;
const MARGIN_MODULES = 4;

/** A code to be scanned. The screen is bright and awake for as long as it can be seen. */
export function QrPanel({ code, label }: { code: string; label: string }): ReactNode {
  const { display } = useRuntime().device;
  const inFront = useInFront();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * space.lg, height * 0.48);

  useEffect(() => (inFront ? display.spotlight() : undefined), [display, inFront]);

  return (
    <Column centered>
      <View accessible role="img" aria-label={label}>
        <QRCode
          value={code}
          ecl="Q"
          size={size}
          quietZone={(size / MODULES) * MARGIN_MODULES}
          color={colors.qr}
          backgroundColor={colors.page}
        />
      </View>
      <Text variant="heading" centered selectable style={styles.code}>
        {groupCode(code)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
