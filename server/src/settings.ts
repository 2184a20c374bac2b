import { config as loadEnvFile } from 'dotenv';
import express from 'express';
import { z } from 'zod';

function isProxyList(value: string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(?:ql)?:\/\/./)
    .describe('an address such as postgres://user:password@host:5432/ospiva'),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an address such as smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z
    .string()
    .regex(/^(?:[^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .describe('a sender such as "Ospiva <hello@example.com>"'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .describe('the address that phones reach, such as https://api.example.com'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an address to listen on, such as 0.0.0.0'),
  TRUST_PROXY: z
    .union([
      z.coerce.number().int().min(0),
      z.stringbool().transform(Number),
      z.string().refine(isProxyList),
    ])
    .default(0)
    .describe('the number of proxies in front of the server, or a list of their addresses'),
});

/** Reads settings from the environment and `.env`. Throws with a line for each bad one. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  loadEnvFile({ quiet: true });
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, process.env[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  const lines = [...names].map(
    (name) =>
      `${name} is ${given[name] ? 'malformed' : 'missing'}: give ${schema.shape[name].description}`,
  );
  throw new Error(lines.join('\n'));
}
