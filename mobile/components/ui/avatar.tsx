import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/theme';
import { initialsOf } from '@/utils/initials';

import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  name: string;
  /** Null for a business with no logo. Left out for a person, who gets a circle. */
  logoUrl?: string | null;
  size?: number;
}

/** A logo, or initials for as long as there is none to show. */
export function Avatar({ name, logoUrl, size = 48 }: AvatarProps): ReactNode {
  const [shownUrl, setShownUrl] = useState<string>();
  const frame = { width: size, height: size, borderRadius: size / (logoUrl === undefined ? 2 : 4) };
  const initials = initialsOf(name);
  const letters = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {initials ? (
        <Text variant="strong" ink="primary" allowFontScaling={false} style={letters}>
          {initials}
        </Text>
      ) : (
        <Icon name="picture" ink="primary" size={size * 0.45} />
      )}
      {logoUrl && (
        <Image
          source={logoUrl}
          recyclingKey={logoUrl}
          accessibilityLabel=""
          onLoad={() => setShownUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, shownUrl === logoUrl && styles.opaque]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.primary.tint,
  },
  opaque: { backgroundColor: colors.page },
});
