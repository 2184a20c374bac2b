import { once } from 'node:events';
import { join } from 'node:path';

import { createHttpTerminator } from 'http-terminator';

import { createApp } from './app';
import { connectForRequests, withMigratedDatabase } from './db/connection';
import { fail } from './fail';
import { startHousekeeping } from './features/housekeeping/service';
import { startSendingPaymentRequests } from './features/payment-requests/sender';
import { redrawInChildProcess } from './features/pictures/child-process';
import { postgresDatabase } from './features/queries';
import { createHttpServer } from './http/server';
import { createLog } from './log';
import { smtpMailer } from './mail/smtp';
import { readSettings, serverSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(serverSettings);
  const log = createLog();
  await withMigratedDatabase(settings.DATABASE_URL);

  const knex = connectForRequests(settings.DATABASE_URL);
  const database = postgresDatabase(knex);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const parts = {
    database,
    mailer,
    redrawPicture: redrawInChildProcess(join(__dirname, 'redraw.js')),
    clock: () => new Date(),
    config: { publicUrl: settings.PUBLIC_URL, trustProxy: settings.TRUST_PROXY },
    log,
  };
  const server = createHttpServer(createApp(parts)).listen(settings.PORT, settings.HOST);
  const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: 15_000 });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  log.info({ address: server.address() }, 'listening');
  const stopHousekeeping = startHousekeeping(database, log);
  const stopPaymentRequests = startSendingPaymentRequests(parts);

  await stopSignal;
  await terminator.terminate();
  await stopPaymentRequests();
  mailer.close();
  await stopHousekeeping();
  await knex.destroy();
  log.info('stopped');
}

serve().catch(fail);
