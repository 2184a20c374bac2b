import type { Category, Language } from './vocabulary';

/** The app shows these and search reads them, so a change needs the search text to be migrated. */
export const CATEGORY_NAMES: Record<Category, Record<Language, string>> = {
  restaurant: { en: 'Restaurant', it: 'Ristorante', de: 'Restaurant' },
  cafe: { en: 'Café', it: 'Bar', de: 'Café' },
  grocery: { en: 'Grocery', it: 'Alimentari', de: 'Lebensmittel' },
  shop: { en: 'Shop', it: 'Negozio', de: 'Geschäft' },
  wellness: { en: 'Wellness', it: 'Benessere', de: 'Wellness' },
  activity: { en: 'Activity', it: 'Esperienze', de: 'Erlebnis' },
  transport: { en: 'Transport', it: 'Trasporti', de: 'Mobilität' },
  other: { en: 'Other', it: 'Altro', de: 'Sonstiges' },
};
