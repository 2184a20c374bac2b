import type { Category } from '@ospiva/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Scene } from '@/components/brand/scenes/scene';
import { paints } from '@/constants/theme';
import { pickByName } from '@/utils/pick-by-name';

/** What a business's pictures are chosen from. Any record of a business fits. */
export interface Pictured {
  name: string;
  /** Null for an accommodation. Where it is not known, a shop is drawn. */
  category?: Category | null;
  coverUrl?: string | null;
  logoUrl?: string | null;
}

const SKIES = [paints.sky, paints.peach, paints.mint] as const;

/** A business's cover photo, or its category's picture when there is none or it cannot be loaded. */
export function Cover({
  business: { name, category = 'shop', coverUrl },
  style,
}: {
  business: Pictured;
  style: ViewProps['style'];
}): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: pickByName(name, SKIES) }, style]}>
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          source={coverUrl}
          recyclingKey={coverUrl}
          accessibilityLabel=""
          onError={() => setFailedUrl(coverUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Scene name={category ?? 'accommodation'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
