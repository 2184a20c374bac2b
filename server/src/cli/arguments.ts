import { errorMessage, readEmail, type Result } from '@ospiva/contract';
import { Argument, InvalidArgumentError } from 'commander';
import dayjs from 'dayjs';
import 'dayjs/locale/it.js';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { validate as isId } from 'uuid';

import { readCurrency } from '../features/settings/forms';

dayjs.extend(customParseFormat);

const MONTH_FORMATS = ['MM', 'M', 'MMMM', 'MMM'].flatMap((month) => [
  `YYYY ${month}`,
  `${month} YYYY`,
]);

/** Reads `2027-01`, `1/2027`, `January 2027` or `gen 2027` into `YYYY-MM`. */
export function monthArgument(typed: string): string {
  const italian = typed
    .toLowerCase()
    .replace(/[\s./,–-]+/g, ' ')
    .trim();
  const english = italian.replace(/[a-z]/, (initial) => initial.toUpperCase());
  const month = [
    dayjs(english, MONTH_FORMATS, 'en', true),
    dayjs(italian, MONTH_FORMATS, 'it', true),
  ].find((reading) => reading.isValid());
  if (!month) {
    throw new InvalidArgumentError('Give a month and a four-digit year, such as 2027-01.');
  }
  return month.format('YYYY-MM');
}

function byRule(read: (typed: string) => Result<string>): (typed: string) => string {
  return (typed) => {
    const { value, error } = read(typed);
    if (error) throw new InvalidArgumentError(errorMessage(error));
    return value;
  };
}

export const currencyArgument = byRule(readCurrency);
export const emailArgument = byRule(readEmail);

/** An id, and where to find it. */
export function idArgument(source: string): Argument {
  return new Argument('<id>', `from ${source}`).argParser((typed) => {
    const id = typed.trim().toLowerCase();
    if (!isId(id)) throw new InvalidArgumentError(`Give an id from ${source}.`);
    return id;
  });
}
