import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import express from 'express';
import { pino } from 'pino';

import { client } from './client';
import { townOn } from './town';
import { createScratchDatabase } from '../../dev/server/database';
import { createApp } from '../../server/src/app';
import { connectForRequests, withMigratedDatabase } from '../../server/src/db/connection';
import { cleanUp } from '../../server/src/features/housekeeping/service';
import { setBusinessActive } from '../../server/src/features/moderation/service';
import { sendPaymentRequests } from '../../server/src/features/payment-requests/sender';
import { redrawPicture } from '../../server/src/features/pictures/image';
import { postgresDatabase } from '../../server/src/features/queries';
import { setCommissionRate } from '../../server/src/features/settings/service';
import { MailError } from '../../server/src/mail/mailer';
import { memoryDatabase } from '../stand-in/database';
import { emptyTables, find } from '../stand-in/tables';

const BACKENDS = {
  async postgres(dump) {
    const { url, drop } = await createScratchDatabase();
    if (dump) execFileSync('psql', ['-v', 'ON_ERROR_STOP=1', url], { input: dump });
    await withMigratedDatabase(url);
    const knex = connectForRequests(url);
    const database = postgresDatabase(knex);
    const administrator = { db: database, now: new Date(), administrator: null };
    return {
      database,
      administrator,
      databaseUrl: url,
      knex,
      setCommission: (cents) => setCommissionRate(administrator, cents),
      setActive: (id, active) => setBusinessActive(administrator, id, active),
      setVerified: (id, verified) => knex('businesses').where({ id }).update({ verified }),
      cleanUp: (now) => cleanUp(database, now),
      everythingStored: () =>
        execFileSync('pg_dump', ['--data-only', url], {
          encoding: 'utf8',
          stdio: 'pipe',
          maxBuffer: Infinity,
        }),
      close: () => knex.destroy().then(drop),
    };
  },

  async 'stand-in'() {
    const tables = emptyTables();
    return {
      database: memoryDatabase(tables),
      setCommission: (cents) => (tables.settings.commissionCents = cents),
      setActive: (id, active) => (find(tables.businesses, { id }).active = active),
      setVerified: (id, verified) => (find(tables.businesses, { id }).verified = verified),
      cleanUp: () => undefined,
      everythingStored: () => JSON.stringify(tables),
    };
  },
};

/** Runs the app in this process, with a clock and a mailer that the test controls. */
export async function runApp(backend, { files = undefined, dump = undefined } = {}) {
  const outer = express();
  const listener = outer.listen(0, '127.0.0.1');
  // A test that runs a command blocks this process, and must not find its connections timed out.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  let time;
  const app = {
    ...(await BACKENDS[backend](dump)),
    url,
    anyone: client(url),
    mails: [],
    now: () => time,
    mailTo: (email) => app.mails.filter((mail) => mail.to === email),
    /** Moves the clock, and keeps these people signed in. */
    async travel(instant, ...people) {
      time = new Date(instant);
      await app.town.refresh(...people);
    },
    wait: (minutes, ...people) => app.travel(time.getTime() + minutes * 60_000, ...people),
    async reset() {
      time = new Date('2027-08-12T10:00:00Z');
      app.mailWorks = true;
      await app.setCommission(100);
    },
    async stop() {
      listener.close().closeAllConnections();
      await app.close?.();
    },
  };
  app.town = townOn(app);
  await app.reset();

  const send = async (mail) => {
    if (!app.mailWorks) throw new Error('The mail server is down');
    if (mail.to.endsWith('.invalid')) throw new MailError('rejected', 'No such domain');
    app.mails.push(mail);
  };
  if (files) outer.use(express.static(files));
  const parts = {
    database: app.database,
    mailer: { send },
    redrawPicture,
    clock: app.now,
    config: { publicUrl: url, trustProxy: 1 },
    log: pino({ level: 'error' }),
  };
  // No worker runs here, so a test decides when queued payment requests go out.
  app.sendPaymentRequests = () => sendPaymentRequests(parts);
  // The app takes its time from this header.
  outer.use((_request, response, next) => {
    response.set('Date', app.now().toUTCString());
    next();
  });
  outer.use(createApp(parts));
  return app;
}
