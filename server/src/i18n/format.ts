import type { Day, Language } from '@ospiva/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/de.js';
import 'dayjs/locale/it.js';

function formatDate(date: string, pattern: string, language: Language): string {
  return dayjs(date).locale(language).format(pattern);
}

export function formatDay(day: Day, language: Language): string {
  return formatDate(day, language === 'de' ? 'D. MMM YYYY' : 'D MMM YYYY', language);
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
    return formatDate(month, 'MMMM YYYY', this.#language);
  }

  /** The same, where it does not stand in a sentence. */
  monthTitle(month: string): string {
    return this.month(month).replace(/^./, (initial) => initial.toUpperCase());
  }

  shortMonth(month: string): string {
    return formatDate(month, 'MMM', this.#language);
  }

  day(day: Day): string {
    return formatDay(day, this.#language);
  }

  /** A reading of a wall clock, `YYYY-MM-DDTHH:mm`, as "15 Aug 2027, 20:45". */
  clock(local: string): string {
    return `${this.day(local.slice(0, 10))}, ${local.slice(11)}`;
  }
}
