import { moderateScale } from 'react-native-size-matters';

export { colors, paints, solidColor, tones, type Tone } from './palette';

/** Grows a little with the width of the phone, and never shrinks. */
function scaled(size: number): number {
  return Math.floor(Math.min(Math.max(moderateScale(size), size), size * 1.1));
}

export const fonts = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
} as const;

interface Face {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function face(fontFamily: string, size: number, lineHeight: number): Face {
  return { fontFamily, fontSize: scaled(size), lineHeight: scaled(lineHeight) };
}

export const typography = {
  figure: face(fonts.bold, 36, 44),
  display: face(fonts.bold, 26, 33),
  title: face(fonts.bold, 22, 29),
  heading: face(fonts.semibold, 18, 25),
  strong: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 15, 22),
  button: face(fonts.semibold, 15, 20),
  label: face(fonts.medium, 14, 20),
  detail: face(fonts.regular, 14, 20),
  caption: face(fonts.medium, 12, 17),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = {
  badge: 8,
  field: 12,
  button: 16,
  card: 18,
  hero: 24,
  dialog: 28,
  round: 999,
} as const;
export const sizes = { target: 44, control: 52, header: 56, tabBar: 58 } as const;

export const shadows = {
  card: '0 2px 8px rgba(122, 70, 48, 0.06)',
  low: '0 2px 4px rgba(122, 70, 48, 0.12)',
  high: '0 8px 24px rgba(22, 33, 62, 0.16)',
} as const;
