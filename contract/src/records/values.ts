import { z } from 'zod';

// Replies are built by the server, so their schemas describe formats and check only the shape.

export const id = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const month = z.string().meta({ example: '2027-08' });
export const instant = z.string().meta({ format: 'date-time' });
export const money = z.string().meta({ example: '4.50' });
export const currency = z.string().meta({ example: 'EUR' });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
