import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { handlers } from './features/handlers';
import type { RedrawPicture } from './features/pictures/child-process';
import type { AdminDatabase } from './features/queries';
import { answerError, answerNotFound } from './http/errors';
import { logRequests } from './http/request-log';
import { mountRoutes } from './http/routes';
import type { Mailer } from './mail/mailer';
import type { PageContext } from './pages/page';
import { pagesRouter } from './pages/router';
import { RateLimiter } from './rate-limits';

export interface AppParts {
  database: AdminDatabase;
  mailer: Mailer;
  redrawPicture: RedrawPicture;
  clock: () => Date;
  config: { publicUrl: string; trustProxy?: number | string };
  log: Logger;
}

export function createApp({
  database,
  mailer,
  redrawPicture,
  clock,
  config,
  log,
}: AppParts): Express {
  const rateLimiter = new RateLimiter(database.rateLimiter);
  const { publicUrl, trustProxy = 'loopback' } = config;
  const newContext = (): PageContext => ({
    db: database,
    mailer,
    rateLimiter,
    redrawPicture,
    log,
    publicUrl,
    now: clock(),
  });

  const app = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');
  app.use(logRequests(log), helmet());
  // To sort by distance, a phone downloads the whole directory.
  app.use('/businesses', compression({ threshold: '32kb' }));
  mountRoutes(app, handlers, newContext);
  app.use(pagesRouter(newContext));
  app.use(answerNotFound, answerError(log));
  return app;
}
