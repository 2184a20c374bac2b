import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line for each request. It names the route and not the URL, whose query may hold a name. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.on('close', () => {
      const ms = Math.round(performance.now() - started);
      const status = response.writableFinished ? response.statusCode : 'abandoned';
      log.info({ method: request.method, route: request.route?.path, status, ms }, 'request');
    });
    next();
  };
}
