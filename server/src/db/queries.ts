import { LIMITS } from '@ospiva/contract';
import type { Knex } from 'knex';

type Bindings = Record<string, Knex.RawBinding> | readonly Knex.RawBinding[];

const statementNames = new Map<string, string>();

function nameOf(sql: string): string {
  if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql) as string;
}

/** The base of each feature's queries. A statement selects one column: the record, as JSON. */
export class Queries {
  constructor(protected readonly knex: Knex) {}

  /** Runs a statement that each connection prepares once. */
  protected all<T>(sql: string, bindings: Bindings): Promise<T[]> {
    return this.run<T>(sql, bindings, nameOf(sql));
  }

  protected async first<T>(sql: string, bindings: Bindings): Promise<T | undefined> {
    return (await this.all<T>(sql, bindings))[0];
  }

  /** For a statement that always yields a row. */
  protected async one<T>(sql: string, bindings: Bindings): Promise<T> {
    return (await this.all<T>(sql, bindings))[0] as T;
  }

  /** Runs a query from the builder. A search is planned afresh: its best plan depends on its words. */
  protected built<T>(query: Knex.QueryBuilder): Promise<T[]> {
    const { sql, bindings } = query.toSQL();
    return this.run<T>(sql, bindings, sql.includes(' like ') ? undefined : nameOf(sql));
  }

  /** The usual page size is written into the statement, which lets PostgreSQL keep one plan. */
  protected page<T>(query: Knex.QueryBuilder, limit: number): Promise<T[]> {
    return this.built<T>(query.limit(limit, { skipBinding: limit === LIMITS.defaultPageSize + 1 }));
  }

  private async run<T>(sql: string, bindings: Bindings, name?: string): Promise<T[]> {
    const result: { rows: [T][] } = await this.knex
      .raw(sql, bindings as Knex.ValueDict)
      .options({ name, rowMode: 'array' });
    return result.rows.map(([record]) => record);
  }
}

/** SQL for a JSON object, from an SQL expression for each of the record's keys. */
export function jsonOf<T>(expressions: Record<keyof T, string>): string {
  const pairs = Object.entries<string>(expressions).map(([key, sql]) => `'${key}',${sql}`);
  return `json_build_object(${pairs.join(',')})`;
}

/** Keeps the rows whose folded `column` contains every word, each character taken as text. */
export function containingWords(query: Knex.QueryBuilder, column: string, words: string[]): void {
  for (const word of words) query.where(column, 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
