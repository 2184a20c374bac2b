import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '@/constants/theme';
import { initialsOf } from '@/utils/initials';
import { pickByName } from '@/utils/pick-by-name';

import { Cover, type Pictured } from './cover';
import { Icon } from './icon';
import { Text } from './text';

const PERSON_TONES = ['lagoon', 'berry', 'plum', 'warning', 'primary'] as const;

function Initials({ name, size }: { name: string; size: number }): ReactNode {
  const initials = initialsOf(name);
  const tone = pickByName(name, PERSON_TONES);
  const disc = { width: size, height: size, backgroundColor: tones[tone].tint };
  const letters = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.initials, disc]}>
      {initials ? (
        <Text variant="strong" ink={tone} allowFontScaling={false} style={letters}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" ink={tone} size={size * 0.45} />
      )}
    </View>
  );
}

interface LogoProps {
  business: Pictured;
  size: number;
  /** How wide the frame may grow for a wide logo, where there is room. */
  maxWidth?: number;
}

export function Logo({ business, size, maxWidth = size }: LogoProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const [shape, setShape] = useState(1);
  const { logoUrl } = business;
  const frame = { width: size, height: size, borderRadius: size / 4 };
  if (!logoUrl || logoUrl === failedUrl) return <Cover business={business} style={frame} />;
  const width = Math.min(size * Math.max(shape, 1), maxWidth);
  return (
    // The padding keeps a square logo's corners inside the frame's round ones.
    <View aria-hidden style={[styles.logo, frame, { width, padding: size * 0.08 }]}>
      <Image
        source={logoUrl}
        recyclingKey={logoUrl}
        contentFit="contain"
        accessibilityLabel=""
        onLoad={({ source }) => setShape(source.width / source.height)}
        onError={() => setFailedUrl(logoUrl)}
        style={[styles.image, { borderRadius: size / 8 }]}
      />
    </View>
  );
}

/** A business's whole logo, or its cover when `logoUrl` is null. A person has none, and gets initials. */
export function Avatar({ size = 48, ...party }: Pictured & { size?: number }): ReactNode {
  return party.logoUrl === undefined ? (
    <Initials name={party.name} size={size} />
  ) : (
    <Logo business={party} size={size} />
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  logo: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  image: { flex: 1 },
});
