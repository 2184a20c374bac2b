import { CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Chip } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useInFront } from '@/hooks/use-in-front';

const CORNERS =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

interface Props {
  allowed: boolean;
  busy: boolean;
  /** Fires for every frame that shows a QR. */
  onSeen(text: string): void;
  onBroken(): void;
}

export function Viewfinder({ allowed, busy, onSeen, onBroken }: Props): ReactNode {
  const { t } = useTranslation();
  const [torch, setTorch] = useState(false);
  // Unmounting is what releases the camera on both platforms.
  const live = useInFront() && allowed;
  return (
    <View style={styles.frame}>
      {live && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onSeen(data)}
          onMountError={onBroken}
        />
      )}
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS} fill="none" stroke={colors.sun} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.torch}>
        <Chip
          label={t('scanner.torch')}
          icon="torch"
          selected={torch}
          onPress={() => setTorch(!torch)}
        />
      </View>
      {busy && (
        <ActivityIndicator
          aria-label={t('scanner.checking')}
          size="large"
          color={colors.page}
          style={styles.busy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.text,
  },
  corners: { position: 'absolute', top: space.xl, bottom: 68, left: '16%', right: '16%' },
  torch: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  busy: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
