import type { Day, Language } from '@ospiva/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/de.js';
import 'dayjs/locale/it.js';

export function formatDay(day: Day, language: Language): string {
  return dayjs(day)
    .locale(language)
    .format(language === 'de' ? 'D. MMM YYYY' : 'D MMM YYYY');
}

/** Money and dates in one language, for pages and emails. */
export class Format {
  readonly #language: Language;
  readonly #money: Intl.NumberFormat;

  constructor(language: Language, currency: string) {
    this.#language = language;
    this.#money = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
  }

  money(cents: number): string {
    return this.#money.format(cents / 100);
  }

  count(count: number): string {
    return count.toLocaleString(this.#language);
  }

  /** "January 2027", or "gennaio 2027". */
  month(month: string): string {
    return this.#date(month, 'MMMM YYYY');
  }

  /** The same, where it does not stand in a sentence. */
  monthTitle(month: string): string {
    return this.month(month).replace(/^./, (initial) => initial.toUpperCase());
  }

  shortMonth(month: string): string {
    return this.#date(month, 'MMM');
  }

  day(day: Day): string {
    return formatDay(day, this.#language);
  }

  /** A reading of a wall clock, `YYYY-MM-DDTHH:mm`, as "15 Aug 2027, 20:45". */
  clock(local: string): string {
    return `${this.day(local.slice(0, 10))}, ${local.slice(11)}`;
  }

  #date(date: string, pattern: string): string {
    return dayjs(date).locale(this.#language).format(pattern);
  }
}
