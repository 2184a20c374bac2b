import type { ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, tones, typography, type Tone } from '@/constants/theme';

export type Ink = Tone | 'plain' | 'inverse';

export function inkColor(ink: Ink): string {
  if (ink === 'plain') return colors.text;
  return ink === 'inverse' ? colors.onPrimary : tones[ink].ink;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
  centered?: boolean;
}

/** Text grows with the phone's setting until it is this many points high. */
const LARGEST_SIZE = 48;

export function Text({
  variant = 'body',
  ink = 'plain',
  centered,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const face = typography[variant];
  return (
    <NativeText
      // Larger type gets more lines, so that no less of the text shows.
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * PixelRatio.getFontScale())}
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / face.fontSize)}
      style={[
        face,
        { color: inkColor(ink), flexShrink: 1, minWidth: 0 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
