import { config as loadEnvFile } from 'dotenv';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/ospiva_dev';
const NO_SUCH_DATABASE = '3D000';

/** The development database or, given a name, another one on the same server. */
export function databaseUrl(name?: string): string {
  loadEnvFile({ quiet: true });
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  if (name) url.pathname = name;
  return url.href;
}

function unreachable(url: string, { message, code }: NodeJS.ErrnoException): string {
  const tried = Object.assign(new URL(url), { password: '' }).href;
  return `Cannot use PostgreSQL at ${tried} (${message || code}).
Start it, or set DATABASE_URL to another address, in the environment or in .env:
  DATABASE_URL=postgres://user:password@localhost:5432/ospiva_dev`;
}

export async function runSql<Row>(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw Object.assign(new Error(unreachable(url, cause)), { code: cause.code });
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  const sql = `create database ${escapeIdentifier(name)} encoding 'UTF8' template ${template}`;
  await runSql(databaseUrl('postgres'), sql);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'select').catch((error: { code?: string }) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)));
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<unknown>;
}

/** A database beside the development one, empty or copied, for a test or the benchmark. */
export async function createScratchDatabase(template?: string): Promise<ScratchDatabase> {
  const name = `ospiva_scratch_${crypto.randomUUID().slice(0, 8)}`;
  await createDatabase(name, template);
  return {
    url: databaseUrl(name),
    drop: () => runSql(databaseUrl('postgres'), `drop database if exists ${name} with (force)`),
  };
}
