import type { Category } from '@ospiva/contract';

import * as closeUps from './covers/close-ups';
import * as views from './covers/views';
import { LOGINS } from './logins';
import { LOGOS, type Logo } from './logos';
import type { Layer } from '../../mobile/components/brand/scenes/shapes';

// Every business here is made up.

export interface Place {
  name: string;
  address: string;
  description: string;
  city?: string;
  openingHours?: string;
  website?: string;
  logo?: Logo;
  cover?: Layer[];
}

export interface Shop extends Place {
  category: Category;
  discountPercent: number;
  conditions?: string;
}

/** The first is the demo login's. */
export const INNS: Place[] = [
  {
    name: LOGINS.accommodation.name,
    address: 'Via dei Giardini 14',
    description:
      'Six quiet rooms around a courtyard, two minutes from the cathedral. Breakfast is served under the wisteria.',
    openingHours: 'Check-in 14:00–20:00',
    website: 'https://ilglicine.example',
    logo: LOGOS.wisteria,
    cover: closeUps.wisteria,
  },
  {
    name: 'Casa del Tufo',
    address: 'Vicolo Stretto 3',
    description: 'Three flats in a medieval house, with a cellar cut into the rock.',
    openingHours: 'Key box: arrive at any time after 15:00',
    logo: LOGOS.house,
    cover: views.cliffTown,
  },
  {
    name: 'Locanda delle Rondini',
    address: 'Piazza Vecchia 8',
    description: 'A family guesthouse with a roof terrace over the valley.',
    openingHours: 'Reception 8:00–22:00',
    website: 'https://rondini.example',
    logo: LOGOS.swallow,
    cover: views.terrace,
  },
  {
    name: 'Agriturismo Le Querce',
    address: 'Strada dei Vigneti 22',
    city: 'Porano',
    description: 'Farm rooms among vines and olive trees, with a pool in summer.',
    website: 'https://lequerce.example',
    cover: views.vineyard,
  },
];

export const SHOPS: Shop[] = [
  {
    name: LOGINS.merchant.name,
    category: 'restaurant',
    discountPercent: 10,
    address: 'Via del Ponte 27',
    description: 'Hand-rolled pasta and wild boar, served on a terrace beside the old bridge.',
    openingHours: 'Tue–Sun 12:00–14:30 and 19:00–22:30',
    conditions: 'Not with the set menu',
    website: 'https://trattoriadelponte.example',
    logo: LOGOS.bridge,
    cover: views.bridge,
  },
  {
    name: 'Caffè dell’Orologio',
    category: 'cafe',
    discountPercent: 15,
    address: 'Piazza della Torre 2',
    description:
      'Coffee and warm pastries from seven, and an aperitivo under the clock tower at sunset.',
    openingHours: 'Every day 7:00–21:00',
    conditions: 'At the tables, on bills from €5',
    website: 'https://orologio.example',
    logo: LOGOS.clock,
    cover: closeUps.cappuccino,
  },
  {
    name: 'Ceramiche Bellini',
    category: 'shop',
    discountPercent: 20,
    address: 'Via dei Vasai 11',
    description: 'Majolica, painted in the back room.',
    openingHours: 'Mon–Sat 9:30–13:00 and 15:30–19:30',
    conditions: 'Shipping is not discounted',
    website: 'https://bellini.example',
    logo: LOGOS.vase,
    cover: closeUps.majolica,
  },
  {
    name: 'Ruota Libera',
    category: 'activity',
    discountPercent: 15,
    address: 'Viale della Rupe 5',
    description: 'E-bikes and rides through the vineyards.',
    openingHours: 'Every day 9:00–18:00',
    conditions: 'Book guided rides a day ahead',
    website: 'https://ruotalibera.example',
    logo: LOGOS.ruota,
    cover: views.bicycle,
  },
  {
    name: 'Enoteca Tre Botti',
    category: 'grocery',
    discountPercent: 10,
    address: 'Corso Antico 64',
    description: 'Local wine and oil, shipped home.',
    openingHours: 'Every day 10:00–20:00',
    website: 'https://trebotti.example',
    logo: LOGOS.glass,
    cover: closeUps.cellar,
  },
  {
    name: 'Gelateria Luna',
    category: 'cafe',
    discountPercent: 10,
    address: 'Corso Antico 102',
    description: 'Twenty flavours, made every morning.',
    openingHours: 'Every day 11:00–23:00',
    logo: LOGOS.moon,
    cover: closeUps.gelato,
  },
  {
    name: 'Terme del Bosco',
    category: 'wellness',
    discountPercent: 25,
    address: 'Strada delle Fonti 1',
    description: 'Warm pools, a sauna and massages.',
    openingHours: 'Wed–Mon 10:00–22:00',
    conditions: 'On day tickets, Monday to Friday',
    website: 'https://termedelbosco.example',
    logo: LOGOS.steam,
    cover: views.springs,
  },
  {
    name: 'Navetta della Rupe',
    category: 'transport',
    discountPercent: 10,
    address: 'Piazza della Stazione 4',
    description: 'Airport transfers and day trips.',
    openingHours: 'By appointment',
    logo: LOGOS.bus,
  },
  {
    name: 'Osteria del Pozzo',
    category: 'restaurant',
    discountPercent: 12,
    address: 'Via della Cava 19',
    description: 'Ten tables, truffles in season.',
    openingHours: 'Thu–Mon 19:00–23:00',
    conditions: 'Wine excluded',
    logo: LOGOS.well,
  },
  {
    name: 'Libreria Segnalibro',
    category: 'shop',
    discountPercent: 5,
    address: 'Via delle Scuole 7',
    description: 'Maps, guides and books in five languages.',
    openingHours: 'Mon–Sat 9:00–19:30',
    cover: closeUps.bookshelves,
  },
  {
    name: 'Forno Aurora',
    category: 'grocery',
    discountPercent: 8,
    address: 'Via del Mercato 30',
    description: 'Wood-oven bread and pizza by the slice.',
    openingHours: 'Mon–Sat 6:30–14:00',
  },
  {
    name: 'Lavanderia Bolle',
    category: 'other',
    discountPercent: 20,
    address: 'Via Nuova 45',
    description: 'Washed, dried and folded the same day.',
  },
];
