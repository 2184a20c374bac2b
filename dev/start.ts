import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { createDatabaseIfMissing, databaseUrl } from './server/database';
import { devRoutes } from './server/dev-routes';
import { runExpo } from './server/expo';
import { Inbox } from './server/inbox';
import { seedIfEmpty } from './town/seed';
import { createApp } from '../server/src/app';
import { connectForRequests, withMigratedDatabase } from '../server/src/db/connection';
import { startSendingPaymentRequests } from '../server/src/features/payment-requests/sender';
import { redrawPicture } from '../server/src/features/pictures/image';
import { postgresDatabase } from '../server/src/features/queries';
import { createLog } from '../server/src/log';

async function start(): Promise<void> {
  const url = databaseUrl();
  const { PORT = '3000', APP_PORT = '8081', HOST = '127.0.0.1' } = process.env;
  const { PUBLIC_URL: publicUrl = `http://localhost:${PORT}` } = process.env;
  await createDatabaseIfMissing(url);
  await withMigratedDatabase(url, seedIfEmpty);

  const database = postgresDatabase(connectForRequests(url));
  const mailer = new Inbox(({ to, subject }) => console.log(`Email to ${to}: ${subject}`));
  const log = createLog().child({}, { level: 'warn' });
  const parts = {
    database,
    mailer,
    redrawPicture,
    clock: () => new Date(),
    config: { publicUrl },
    log,
  };
  startSendingPaymentRequests(parts);
  const api = express()
    .use(
      cors({
        origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
        maxAge: 600,
        exposedHeaders: 'Date',
      }),
    )
    .use('/dev', devRoutes(database, mailer))
    .use(createApp(parts))
    .listen(Number(PORT), HOST);
  await once(api, 'listening').catch((error: Error) => {
    throw new Error(`The API cannot start: ${error.message}. Set PORT to a free port.`);
  });

  const expo = runExpo(['start', '--localhost', '--port', APP_PORT], publicUrl);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => expo.kill('SIGINT'));
  expo.on('exit', (code) => process.exit(code ?? 0));
  console.log(
    `\nOpen Ospiva at http://localhost:${APP_PORT}\nThe API is at ${publicUrl}. Ctrl-C stops both.\n`,
  );
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
