import { LIMITS } from '@ospiva/contract';
import type { Knex } from 'knex';
import type { Client } from 'pg';

type Prepared = Statement & { keys: readonly unknown[] };

interface Statement {
  text: string;
  /** Each connection prepares a named statement once. */
  name?: string;
}

/** By their SQL. `keys` names the binding behind each of the statement's parameters. */
const statements = new Map<string, Prepared>();

function statementFor(sql: string, compile: () => Knex.SqlNative): Prepared {
  let statement = statements.get(sql);
  if (!statement) {
    const { sql: text, bindings: keys } = compile();
    statements.set(sql, (statement = { text, keys, name: `s${statements.size}` }));
  }
  return statement;
}

/** The base of each feature's queries. A statement selects one column: the record, as JSON. */
export class Queries {
  constructor(protected readonly knex: Knex) {}

  /** Runs SQL with `:named` bindings. Knex compiles it on first use only. */
  protected all<T>(sql: string, bindings: Record<string, unknown>): Promise<T[]> {
    const statement = statementFor(sql, () => {
      const ownNames = Object.fromEntries(Object.keys(bindings).map((key) => [key, key]));
      return this.knex.raw(sql, ownNames).toSQL().toNative();
    });
    return this.run<T>(
      statement,
      statement.keys.map((key) => bindings[key as string]),
    );
  }

  protected async first<T>(sql: string, bindings: Record<string, unknown>): Promise<T | undefined> {
    return (await this.all<T>(sql, bindings))[0];
  }

  /** For a statement that always yields a row. */
  protected one<T>(sql: string, bindings: Record<string, unknown>): Promise<T> {
    return this.first(sql, bindings) as Promise<T>;
  }

  /** Runs a query from the builder. A search is planned afresh: its best plan depends on its words. */
  protected built<T>(query: Knex.QueryBuilder): Promise<T[]> {
    const { sql, bindings } = query.toSQL().toNative();
    const statement = sql.includes(' like ')
      ? { text: sql }
      : statementFor(sql, () => ({ sql, bindings: [] }));
    return this.run<T>(statement, [...bindings]);
  }

  /** The usual page size is written into the statement, which lets PostgreSQL keep one plan. */
  protected page<T>(query: Knex.QueryBuilder, limit: number): Promise<T[]> {
    return this.built<T>(query.limit(limit, { skipBinding: limit === LIMITS.defaultPageSize + 1 }));
  }

  private async run<T>({ text, name }: Statement, values: unknown[]): Promise<T[]> {
    // Inside a transaction, this is the transaction's own connection.
    const connection: Client = await this.knex.client.acquireConnection();
    try {
      const { rows } = await connection.query<[T]>({ text, name, values, rowMode: 'array' });
      return rows.map(([record]) => record);
    } finally {
      this.knex.client.releaseConnection(connection);
    }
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
