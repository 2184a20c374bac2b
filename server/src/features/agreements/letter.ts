import type { Language } from '@ospiva/contract';

import type { AgreementRecord } from './records';
import type { Block, Letter } from '../../mail/letter';

function quoted(message: string | null): Block[] {
  return message ? [['quote', message]] : [];
}

export const invitationLetter: Record<
  Language,
  (agreement: AgreementRecord, commission: string) => Letter
> = {
  en: ({ accommodation: host, merchant, message }, commission) => ({
    subject: `${host.name} invites you to a partnership on Ospiva`,
    blocks: [
      ['heading', `${host.name} would like to send you its guests`],
      ['paragraph', `Hello ${merchant.name},`],
      ['paragraph', `${host.name} (${host.address}, ${host.city}) invites you to be its partner.`],
      ...quoted(message),
      [
        'paragraph',
        `If you accept, its guests can activate a voucher for your ${merchant.discountPercent}% discount and show it at your till. For each voucher you register you owe a commission of ${commission}, settled outside the app. You can end the partnership whenever you like.`,
      ],
      [
        'paragraph',
        'To answer, open the Ospiva app, go to Agreements and choose Accept or Decline.',
      ],
      ['note', 'You get this email because your business is listed on Ospiva.'],
    ],
  }),
  it: ({ accommodation: host, merchant, message }, commission) => ({
    subject: `${host.name} ti propone una convenzione su Ospiva`,
    blocks: [
      ['heading', `${host.name} vorrebbe mandarti i suoi ospiti`],
      ['paragraph', `Buongiorno ${merchant.name},`],
      ['paragraph', `${host.name} (${host.address}, ${host.city}) ti propone una convenzione.`],
      ...quoted(message),
      [
        'paragraph',
        `Se accetti, i suoi ospiti potranno attivare un voucher con il tuo sconto (${merchant.discountPercent}%) e mostrarlo alla cassa. Per ogni voucher registrato è dovuta una commissione di ${commission}, da saldare fuori dall’app. Puoi terminare la convenzione quando vuoi.`,
      ],
      [
        'paragraph',
        'Per rispondere, apri l’app Ospiva, vai su Convenzioni e scegli Accetta o Rifiuta.',
      ],
      ['note', 'Ricevi questa email perché la tua attività è presente su Ospiva.'],
    ],
  }),
};
