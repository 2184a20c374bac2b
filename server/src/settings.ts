import { config as loadEnvFile } from 'dotenv';
import express from 'express';
import { z } from 'zod';

const ENCODING_HINT = 'with / # ? and % in the password percent-encoded (%2F %23 %3F %25)';

/** An unencoded / # or ? ends the password early, and what is left may still parse. */
function hasWholePassword(url: string): boolean {
  const withoutOptions = url.replace(/\?[\w.]+=.*/, '');
  // pg lets the host be empty, for a socket that is named in the options.
  const withHost = url.replace('@/', '@localhost/');
  return URL.canParse(withHost) && !/:\/\/.*[/#?].*@/.test(withoutOptions);
}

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
    .refine(hasWholePassword)
    .describe(`an address such as postgres://user:password@host:5432/ospiva, ${ENCODING_HINT}`),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .refine(hasWholePassword)
    .describe(`an address such as smtp://user:password@mail.example.com:587, ${ENCODING_HINT}`),
  MAIL_FROM: z
    .string()
    .regex(/^(?:[^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .describe('a sender such as "Ospiva <hello@example.com>"'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^[^#?\s]*$/)
    .transform((url) => url.replace(/\/+$/, ''))
    .describe(
      'the address that phones reach, such as https://api.example.com, with # ? and spaces percent-encoded',
    ),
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
    .default('loopback')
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
