import { formatCents } from '@ospiva/contract';
import type { Options } from 'csv-stringify';

/** A number is money, in cents. Anything else is text. */
export type Cell = string | number | null | undefined;

/** Each column's heading, and how to read its cell. */
export type Columns<Line> = Record<string, (line: Line) => Cell>;

export function cellsOf<Line>(columns: Columns<Line>, line: Line): Cell[] {
  return Object.values(columns).map((read) => read(line));
}

export function decimal(cents: number, semicolons: boolean): string {
  return formatCents(cents).replace('.', semicolons ? ',' : '.');
}

/** A spreadsheet that splits on the other separator would start a new cell inside this text. */
function inert(text: string): string {
  return text.replace(/([;,][\s"]*)([=+@-])/g, "$1'$2");
}

/** With `semicolons`, also decimal commas, as spreadsheets in Italian and German expect. */
export function csvOptions(semicolons: boolean): Options {
  return {
    // Without the byte order mark, Excel garbles accents.
    bom: true,
    delimiter: semicolons ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;,]\D/,
    cast: { string: inert, number: (cents) => decimal(cents, semicolons) },
  };
}
