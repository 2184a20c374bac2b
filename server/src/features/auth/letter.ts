import { LIMITS, type Language } from '@ospiva/contract';

import type { Letter } from '../../mail/letter';

const minutes = LIMITS.signInCodeMinutes;

export const signInLetter: Record<Language, (code: string) => Letter> = {
  en: (code) => ({
    subject: `${code} is your Ospiva sign-in code`,
    blocks: [
      ['heading', 'Your sign-in code'],
      ['code', code],
      ['paragraph', `Enter it in the Ospiva app. It works once, for ${minutes} minutes.`],
      ['note', 'If you did not ask for it, ignore this email. Never share the code with anyone.'],
    ],
  }),
  it: (code) => ({
    subject: `${code} è il tuo codice di accesso a Ospiva`,
    blocks: [
      ['heading', 'Il tuo codice di accesso'],
      ['code', code],
      ['paragraph', `Inseriscilo nell’app Ospiva. Vale una sola volta, per ${minutes} minuti.`],
      ['note', 'Se non l’hai richiesto, ignora questa email. Non comunicare il codice a nessuno.'],
    ],
  }),
};
