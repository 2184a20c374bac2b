import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { createScratchDatabase } from '../../dev/server/database';
import { createApp } from '../../server/src/app';
import { BackOfficeQueries } from '../../server/src/back-office/queries';
import { connectForRequests, withMigratedDatabase } from '../../server/src/db/connection';
import { postgresDatabase } from '../../server/src/db/postgres';
import { memoryDatabase } from '../stand-in/database';
import { emptyTables, find } from '../stand-in/tables';
import { client } from './client';
import { townOn } from './town';

const BACKENDS = {
  async postgres() {
    const { url, drop } = await createScratchDatabase();
    await withMigratedDatabase(url);
    const knex = connectForRequests(url);
    const office = new BackOfficeQueries(knex);
    return {
      database: postgresDatabase(knex),
      databaseUrl: url,
      knex,
      setCommission: (cents) => office.setCommission(cents),
      setActive: (id, active) => office.setActive(id, active),
      everythingStored: () => execFileSync('pg_dump', ['--data-only', url], { encoding: 'utf8' }),
      close: () => knex.destroy().then(drop),
    };
  },

  async 'stand-in'() {
    const tables = emptyTables();
    return {
      database: memoryDatabase(tables),
      setCommission: (cents) => (tables.settings.commissionCents = cents),
      setActive: (id, active) => (find(tables.businesses, { id }).active = active),
      everythingStored: () => JSON.stringify(tables),
    };
  },
};

/** Runs the app for one test file, with a clock and a mailer that the tests control. */
export function startApi() {
  let time;
  let listener;
  const api = {
    mails: [],
    mailWorks: true,
    now: () => time,
    mailTo: (email) => api.mails.filter((mail) => mail.to === email),
    /** Moves the clock, and keeps these people signed in. */
    async travel(instant, ...people) {
      time = new Date(instant);
      await town.refresh(...people);
    },
    wait: (minutes, ...people) => api.travel(time.getTime() + minutes * 60_000, ...people),
  };
  const town = townOn(api);

  beforeAll(async () => {
    Object.assign(api, await BACKENDS[inject('backend')]());
    const send = async (mail) => {
      if (!api.mailWorks) throw new Error('The mail server is down');
      api.mails.push(mail);
    };
    listener = createApp({
      database: api.database,
      mailer: { send },
      clock: api.now,
      config: { publicUrl: 'https://ospiva.example', trustProxy: 1 },
      log: pino({ level: 'error' }),
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    api.url = `http://127.0.0.1:${listener.address().port}`;
    api.anyone = client(api.url);
  });

  beforeEach(async () => {
    time = new Date('2027-08-12T10:00:00Z');
    api.mailWorks = true;
    await api.setCommission(100);
  });

  afterAll(async () => {
    listener.close().closeAllConnections();
    await api.close?.();
  });

  return { api, town };
}
