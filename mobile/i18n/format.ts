import {
  CATEGORY_NAMES,
  LANGUAGES,
  type Business,
  type BusinessLabel,
  type CustomerLabel,
  type Day,
  type Language,
  type StayDates,
} from '@ospiva/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/it';

import { i18n, useLanguage } from '.';

/** In dayjs's patterns. German writes "Sonntag, 15. August". */
const DAY_NUMBER = { en: 'D', it: 'D', de: 'D.' };
const WEEKDAY = { en: 'dddd', it: 'dddd', de: 'dddd,' };

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Dates, money and names in one language. A day is shown as named, whatever the phone's zone. */
class Format {
  private readonly moneyFormats = new Map<string, Intl.NumberFormat>();

  constructor(private readonly language: Language) {}

  /** "15 August", with the year when it is not this one. An instant shows as the phone's day. */
  day(day: Day): string {
    return this.date(day, `${DAY_NUMBER[this.language]} MMMM${this.yearOf(day)}`);
  }

  shortDay(day: Day): string {
    return this.date(day, `${DAY_NUMBER[this.language]} MMM${this.yearOf(day)}`);
  }

  fullDay(day: Day): string {
    return capitalised(`${this.date(day, WEEKDAY[this.language])} ${this.day(day)}`);
  }

  days({ arrival, departure }: StayDates): string {
    return `${this.day(arrival)} – ${this.day(departure)}`;
  }

  /** A reading of a business's own clock: "15 Aug, 20:45". */
  clock(local: string): string {
    return `${this.shortDay(local.slice(0, 10))}, ${local.slice(11)}`;
  }

  month(month: string): string {
    return capitalised(this.date(`${month}-01`, 'MMMM YYYY'));
  }

  money(amount: string | null, currency: string): string {
    const format =
      this.moneyFormats.get(currency) ??
      new Intl.NumberFormat(this.language, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
      });
    this.moneyFormats.set(currency, format);
    return format.format(Number(amount));
  }

  distance(metres: number): string {
    const rounded = Math.round(metres / 10) * 10;
    if (rounded < 1000) return `${rounded} m`;
    const maximumFractionDigits = rounded < 10_000 ? 1 : 0;
    return `${(metres / 1000).toLocaleString(this.language, { maximumFractionDigits })} km`;
  }

  name(party: CustomerLabel | BusinessLabel): string {
    if ('deleted' in party) return party.deleted ? i18n.t('common.deletedUser') : party.name;
    return party.closed ? i18n.t('common.closedBusiness') : party.name;
  }

  /** A merchant's category, or "Accommodation". */
  kind({ category }: Pick<Business, 'category'>): string {
    return category ? CATEGORY_NAMES[category][this.language] : i18n.t('roles.accommodation.name');
  }

  address({ address, city }: Pick<Business, 'address' | 'city'>): string {
    return `${address}, ${city}`;
  }

  private date(day: Day, pattern: string): string {
    return dayjs(day).locale(this.language).format(pattern);
  }

  private yearOf(day: Day): string {
    return dayjs(day).isSame(dayjs(), 'year') ? '' : ' YYYY';
  }
}

export const FORMATS = Object.fromEntries(
  LANGUAGES.map((language) => [language, new Format(language)]),
) as Record<Language, Format>;

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
