import type { FieldProps } from '@/components/ui';

/** Spread into a field that takes an email address. */
export const EMAIL_FIELD = {
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} satisfies Partial<FieldProps>;
