export const colors = {
  primary: '#035DF9',
  primaryDeep: '#0243B5',
  primaryPale: '#BFD7FF',
  onPrimary: '#FFFFFF',
  /** Darkens what is beneath it, so that white text keeps its contrast. */
  shade: 'rgba(0, 10, 40, 0.1)',
  page: '#FFFFFF',
  surface: '#F9FAFB',
  field: '#F8FAFC',
  border: '#E5E7EB',
  fieldBorder: '#CBD5E1',
  text: '#111827',
  textSoft: '#5B6472',
  scrim: 'rgba(17, 24, 39, 0.55)',
  qr: '#000000',
  sun: '#FBBF24',
  terracotta: '#F97316',
  leaf: '#22C55E',
} as const;

/** Each `ink` has a contrast of 4.5:1 or more on its `tint` and on white. */
export const tones = {
  primary: { ink: colors.primary, tint: '#EFF6FF' },
  success: { ink: '#15803D', tint: '#F0FDF4' },
  warning: { ink: '#B45309', tint: '#FFFBEB' },
  failure: { ink: '#C2410C', tint: '#FFF7ED' },
  danger: { ink: '#C81E1E', tint: '#FEF2F2' },
  neutral: { ink: colors.textSoft, tint: '#F1F5F9' },
} as const;

export type Tone = keyof typeof tones;
