import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Context } from './context';
import type { Database } from './db/database';
import { handlers } from './features/handlers';
import { answerError, answerNotFound } from './http/errors';
import { logRequests } from './http/request-log';
import { mountRoutes } from './http/routes';
import type { Mailer } from './mail/mailer';
import { Quotas } from './quotas';

export interface AppParts {
  database: Database;
  mailer: Mailer;
  clock: () => Date;
  config: { publicUrl: string; trustProxy?: number | string };
  log: Logger;
}

export function createApp({ database, mailer, clock, config, log }: AppParts): Express {
  const quotas = new Quotas(database);
  const { publicUrl, trustProxy = 0 } = config;
  const newContext = (): Context => ({
    db: database,
    mailer,
    quotas,
    log,
    publicUrl,
    now: clock(),
  });

  const app = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');
  app.use(logRequests(log), helmet());
  // To sort by distance, a phone downloads the whole directory.
  app.use('/businesses', compression({ threshold: '32kb' }));
  mountRoutes(app, handlers, newContext);
  app.use(answerNotFound, answerError(log));
  return app;
}
