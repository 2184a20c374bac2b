import { afterAll, beforeEach, inject } from 'vitest';

import { runApp } from './app';

/** Runs the app for one test file, on the project's backend: PostgreSQL or the stand-in. */
export async function startApi() {
  const api = await runApp(inject('backend'));
  beforeEach(api.reset);
  afterAll(api.stop);
  return { api, town: api.town };
}
