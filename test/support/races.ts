import { afterEach, expect } from 'vitest';

import { outcome } from './client';
import { expectInvariants } from './invariants';
import { startSite } from './processes';

/** How many replies had each outcome. */
export async function tally(replies) {
  const counts = {};
  for (const result of await Promise.all((await replies).map(outcome))) {
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

/** Two built servers on one database. No test may break an invariant or cause a server error. */
export async function startRaces() {
  const site = await startSite();
  const servers = await Promise.all([site.startServer(), site.startServer()]);

  afterEach(async () => {
    await expectInvariants(site.settings.DATABASE_URL);
    const log = servers.flatMap((server) => server.log.splice(0));
    expect(log.filter((line) => line.includes('request failed'))).toEqual([]);
  });

  return {
    site,
    servers,
    /** Sends requests all at once, in turn to each process. */
    crowd: (length, person, send) =>
      Promise.all(
        Array.from({ length }, (_, index) => send(person.via(servers[index % 2].url), index)),
      ),
    /** Slows a write between deciding and committing, so that another request falls in the gap. */
    async dawdle(event) {
      await site.sql(`create function dawdle() returns trigger language plpgsql as $$
        begin perform pg_sleep(0.08); return new; end $$;
        create trigger dawdle ${event} for each row execute function dawdle()`);
      return () => site.sql('drop function dawdle cascade');
    },
  };
}
