import type { Knex } from 'knex';

import type { Timestamp } from './tables/columns';

/** Hand-written SQL with `:named` bindings. Each connection plans a named statement only once. */
export interface PreparedStatement {
  name: string;
  sql: string;
}

/** The base of each feature's queries. `knex` is the pool, or a transaction. */
export class Queries {
  constructor(protected readonly knex: Knex) {}

  protected async run<Row>(
    { name, sql }: PreparedStatement,
    bindings: Knex.ValueDict,
  ): Promise<Row[]> {
    const { rows } = await this.knex.raw<{ rows: Row[] }>(sql, bindings).options({ name });
    return rows;
  }

  /** Selects each of these tables' rows whole, under its alias, so that their columns cannot clash. */
  protected nested(...aliases: string[]): Knex.Raw[] {
    return aliases.map((alias) => this.knex.raw('to_json(??) as ??', [alias, alias]));
  }
}

/** A timestamp as records and replies hold it: ISO 8601, in UTC. */
export function toInstant(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}
