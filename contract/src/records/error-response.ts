import { z } from 'zod';

const details = z.record(z.string(), z.union([z.string(), z.number()])).optional();

export const errorResponse = z
  .object({
    code: z.string(),
    message: z.string().describe('The English sentence to show'),
    details: details.describe('The values in the sentence, and any id that helps to recover'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('An English sentence for each refused field, by its dotted path'),
    fieldProblems: z
      .record(z.string(), z.object({ code: z.string(), details }))
      .optional()
      .describe('The same fields as codes, for translation'),
  })
  .meta({ id: 'Refusal' });
export type ErrorResponse = z.infer<typeof errorResponse>;
