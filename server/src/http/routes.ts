import { ROUTES, type Route, type RouteName } from '@ospiva/contract';
import type { Express, Request, Response } from 'express';

import type { Context } from '../context';
import { createAuthenticator } from './authenticate';
import type { Handlers, Served } from './handler';
import { readIdempotencyKey } from './idempotency-key';
import { inputReader, type Input } from './input';

type AnyHandler = (context: Context, input: Input, request: Request) => Promise<unknown>;

function send(route: Route, response: Response, result: unknown): void {
  if (route.serves) {
    const { content, headers } = result as Served;
    response.type(route.serves).set(headers).send(content);
  } else if (route.reply) {
    // Parsing drops whatever the schema does not name.
    response.status(route.creates ? 201 : 200).json(route.reply.parse(result));
  } else {
    response.status(204).end();
  }
}

/** Serves the route table: authentication, permission, validation, handler, reply. */
export function mountRoutes(app: Express, handlers: Handlers, newContext: () => Context): void {
  const authenticate = createAuthenticator(newContext);
  for (const [routeName, route] of Object.entries<Route>(ROUTES)) {
    const handle = handlers[routeName as RouteName] as AnyHandler;
    const readInput = inputReader(route);

    app[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const actor = route.access !== 'anyone' && (await authenticate(request, route.access));
      const input = await readInput(request, response);

      // The time is read again now that the body is in: a slow upload cannot stop the clock.
      const context = newContext();
      if (actor) {
        const call = { userId: actor.user.id, routeName, input, now: context.now };
        Object.assign(context, actor, { idempotencyKey: readIdempotencyKey(request, call) });
      }
      send(route, response, await handle(context, input, request));
    });
  }
}
