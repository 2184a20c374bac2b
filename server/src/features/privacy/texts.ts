import type { Language } from '@ospiva/contract';

interface PrivacyText {
  title: string;
  sections: [heading: string, ...points: string[]][];
}

export const PRIVACY_TEXTS: Record<Exclude<Language, 'de'>, PrivacyText> = {
  en: {
    title: 'Privacy',
    sections: [
      [
        'What is stored',
        'Everyone: your email address, role and language, and which devices are signed in.',
        'Guests: your name, your phone number if you give one, your stays, and your vouchers with the amount of each purchase.',
        'Businesses: your listing (name, address, description, logo, position and discount), your agreements and, for merchants, the commission owed.',
        'A guest’s position never leaves the phone. It only sorts the directory.',
      ],
      [
        'Who sees it',
        'A host sees the name and phone number of its own guests, their stays with it, and the vouchers and purchases made on those stays.',
        'A merchant sees the name and phone number of guests who activate a voucher with it, those vouchers, and the name of the accommodation each came from.',
        'Everyone who is signed in sees business listings. No user sees another user’s email address.',
        'The administrator uses a merchant’s email address to request the commission.',
        'If the app crashes, a technical report goes to Firebase Crashlytics, a Google service. Your account’s id is attached to it; your name and contact details are not.',
      ],
      [
        'How to delete it',
        'In the app, open Profile and choose Delete account. It takes effect at once, on every device.',
        'Your name, email address and phone number are erased, as are a business’s listing and logo. Dates, amounts and commission stay, under “Deleted user” or “Closed business”.',
        'A merchant that has registered vouchers keeps its trade name and address on the administrator’s statements only.',
      ],
    ],
  },
  it: {
    title: 'Privacy',
    sections: [
      [
        'Che cosa viene conservato',
        'Per tutti: indirizzo email, ruolo, lingua e i dispositivi con cui hai effettuato l’accesso.',
        'Ospiti: il nome, il telefono se lo indichi, i soggiorni e i voucher con l’importo di ogni acquisto.',
        'Attività: la scheda (nome, indirizzo, descrizione, logo, posizione e sconto), le convenzioni e, per gli esercenti, le commissioni dovute.',
        'La posizione di un ospite non lascia mai il telefono. Serve solo a ordinare l’elenco.',
      ],
      [
        'Chi lo vede',
        'Una struttura vede nome e telefono dei propri ospiti, i loro soggiorni presso di sé, e i voucher e gli acquisti legati a quei soggiorni.',
        'Un esercente vede nome e telefono di chi attiva un voucher presso di sé, quei voucher e il nome della struttura da cui provengono.',
        'Chi ha effettuato l’accesso vede le schede delle attività. Nessun utente vede l’indirizzo email di un altro.',
        'L’amministratore usa l’email dell’esercente per richiedere le commissioni.',
        'Se l’app si blocca, un rapporto tecnico viene inviato a Firebase Crashlytics, un servizio di Google. Contiene l’id del tuo account, non il tuo nome né i tuoi recapiti.',
      ],
      [
        'Come eliminarlo',
        'Nell’app apri Profilo e scegli Elimina account. Ha effetto subito, su tutti i dispositivi.',
        'Nome, email e telefono vengono cancellati, come la scheda e il logo di un’attività. Date, importi e commissioni restano, sotto «Utente eliminato» o «Attività chiusa».',
        'Di un esercente che ha registrato voucher restano insegna e indirizzo, solo nei rendiconti dell’amministratore.',
      ],
    ],
  },
};
