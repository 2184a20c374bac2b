import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

import type { Visit } from './page';

export type Query = Record<string, unknown>;

/** The address of one of this server's paths, which a proxy may serve under a path of its own. */
export function hrefTo({ publicUrl }: Visit, path: string, query: Query = {}): string {
  const given = Object.entries(query).filter(([, value]) => value);
  const search = stringify(Object.fromEntries(given) as ParsedUrlQueryInput);
  return new URL(publicUrl + path).pathname + (search && `?${search}`);
}

/** This page's address, with some of its query changed. */
export function hrefHere(visit: Visit, changes: Query = {}): string {
  return hrefTo(visit, visit.request.path, { ...visit.request.query, ...changes });
}
