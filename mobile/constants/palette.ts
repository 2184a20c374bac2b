export const colors = {
  primary: '#035DF9',
  primaryDeep: '#0243B5',
  primaryPale: '#BFD7FF',
  onPrimary: '#FFFFFF',
  /** Darkens what is beneath it, so that white text keeps its contrast. */
  shade: 'rgba(0, 10, 40, 0.1)',
  page: '#FFFFFF',
  surface: '#FDF8F0',
  field: '#FEFCF8',
  border: '#EDE5D8',
  fieldBorder: '#D3C9B9',
  text: '#16213E',
  textSoft: '#5F6170',
  scrim: 'rgba(22, 33, 62, 0.55)',
  qr: '#000000',
  sun: '#FFC845',
} as const;

/** Each `ink` has a contrast of 4.5:1 or more on its `tint` and on white. */
export const tones = {
  primary: { ink: colors.primary, tint: '#EFF6FF' },
  success: { ink: '#147A45', tint: '#EAF8EE' },
  warning: { ink: '#A85207', tint: '#FFF6DD' },
  failure: { ink: '#C2410C', tint: '#FFF3EA' },
  danger: { ink: '#C81E1E', tint: '#FEF2F2' },
  neutral: { ink: colors.textSoft, tint: '#F6F1E8' },
  // These three mean nothing: they only tell neighbours apart.
  lagoon: { ink: '#087582', tint: '#E0F5F4' },
  berry: { ink: '#BA2D65', tint: '#FDEBF1' },
  plum: { ink: '#6D45C9', tint: '#F2EDFD' },
} as const;

export type Tone = keyof typeof tones;

/** A tone as a block of colour. An amber dark enough for text would look brown there. */
export function solidColor(tone: Tone): string {
  return tone === 'warning' ? colors.sun : tones[tone].ink;
}

/** For illustrations only. None of them is meant to carry text. */
export const paints = {
  white: colors.page,
  cream: '#FFF6E3',
  sand: '#F6DDAE',
  sun: colors.sun,
  orange: '#FB9A3C',
  coral: '#F2644B',
  wine: '#A52A4D',
  pink: '#F9A8B4',
  peach: '#FFDDC2',
  wood: '#C98650',
  cocoa: '#7A4630',
  lime: '#A5D27A',
  leaf: '#4DAF6E',
  pine: '#1F7A5C',
  mint: '#CDEFE6',
  sea: '#3BBAD0',
  sky: '#CBE8FF',
  haze: '#A9C4EE',
  slate: '#6F82B8',
  blue: colors.primary,
  navy: '#1D3273',
} as const;
