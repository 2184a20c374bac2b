import type { Category } from '@ospiva/contract';

import { LOGINS } from './logins';

// Every business here is made up.

export interface Place {
  name: string;
  address: string;
  description: string;
  city?: string;
}

export interface Shop extends Place {
  category: Category;
  discountPercent: number;
}

/** The first is the demo login's. */
export const INNS: Place[] = [
  {
    name: LOGINS.accommodation.name,
    address: 'Via dei Giardini 14',
    description:
      'Six quiet rooms around a courtyard, two minutes from the cathedral. Breakfast is served under the wisteria.',
  },
  {
    name: 'Casa del Tufo',
    address: 'Vicolo Stretto 3',
    description: 'Three flats in a medieval house, with a cellar cut into the rock.',
  },
  {
    name: 'Locanda delle Rondini',
    address: 'Piazza Vecchia 8',
    description: 'A family guesthouse with a roof terrace over the valley.',
  },
  {
    name: 'Agriturismo Le Querce',
    address: 'Strada dei Vigneti 22',
    city: 'Porano',
    description: 'Farm rooms among vines and olive trees, with a pool in summer.',
  },
];

const SHOP_ROWS: [
  name: string,
  category: Category,
  percent: number,
  address: string,
  about: string,
][] = [
  [
    LOGINS.merchant.name,
    'restaurant',
    10,
    'Via del Ponte 27',
    'Fresh pasta and wild boar. Closed on Mondays.',
  ],
  ['Caffè dell’Orologio', 'cafe', 15, 'Piazza della Torre 2', 'Coffee and pastries from seven.'],
  ['Ceramiche Bellini', 'shop', 20, 'Via dei Vasai 11', 'Majolica, painted in the back room.'],
  [
    'Ruota Libera',
    'activity',
    15,
    'Viale della Rupe 5',
    'E-bikes and rides through the vineyards.',
  ],
  ['Enoteca Tre Botti', 'grocery', 10, 'Corso Antico 64', 'Local wine and oil, shipped home.'],
  ['Gelateria Luna', 'cafe', 10, 'Corso Antico 102', 'Twenty flavours, made every morning.'],
  ['Terme del Bosco', 'wellness', 25, 'Strada delle Fonti 1', 'Warm pools, a sauna and massages.'],
  [
    'Navetta della Rupe',
    'transport',
    10,
    'Piazza della Stazione 4',
    'Airport transfers and day trips.',
  ],
  ['Osteria del Pozzo', 'restaurant', 12, 'Via della Cava 19', 'Ten tables, truffles in season.'],
  [
    'Libreria Segnalibro',
    'shop',
    5,
    'Via delle Scuole 7',
    'Maps, guides and books in five languages.',
  ],
  ['Forno Aurora', 'grocery', 8, 'Via del Mercato 30', 'Wood-oven bread and pizza by the slice.'],
  ['Lavanderia Bolle', 'other', 20, 'Via Nuova 45', 'Washed, dried and folded the same day.'],
];

export const SHOPS: Shop[] = SHOP_ROWS.map(
  ([name, category, discountPercent, address, description]) => ({
    name,
    category,
    discountPercent,
    address,
    description,
  }),
);
