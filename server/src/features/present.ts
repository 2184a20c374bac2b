import { formatCents } from '@ospiva/contract';

/** An instant in UTC. PostgreSQL writes them with the offset of its own zone. */
export function presentInstant<Stored extends string | null>(stored: Stored): Stored {
  return (stored && new Date(stored).toISOString()) as Stored;
}

export function presentOptionalCents(cents: number | null): string | null {
  return cents === null ? null : formatCents(cents);
}
