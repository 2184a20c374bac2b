import { z } from 'zod';

import * as field from './fields';

// The administrator's forms. Whoever draws one chooses its id, so that sending it twice acts once.

const NOTE_LENGTH = 200;
const note = field.paragraph(NOTE_LENGTH).optional();

/** A browser sends a field that was left empty as an empty string. */
function orBlank(
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(schema.optional())
    .optional();
}

export const paymentForm = z.object({
  id: field.id,
  merchantId: field.id,
  /** Read by the service, which knows the currency. */
  amount: z.string(),
  paidOn: orBlank(field.day),
  note,
});

export const reversalForm = z.object({ id: field.id, entryId: field.id, note });

export const creditForm = z.object({
  id: field.id,
  voucherId: field.id,
  reason: field.line(NOTE_LENGTH),
});

export const paymentRequestForm = z.object({
  batchId: field.id,
  merchantIds: z.literal('all').or(z.array(field.id)),
});

export const statementForm = z.object({
  month: field.month,
  /** The last month of a range. */
  through: orBlank(field.month),
  merchantId: orBlank(field.id),
  /** A line for each voucher, in place of one for each merchant and month. */
  vouchers: field.flag.default(false),
  /** Semicolons and decimal commas, as spreadsheets in Italian and German expect. */
  semicolons: field.flag.default(false),
});
