import type { z } from 'zod';

import { accountRoutes } from './accounts';
import { agreementRoutes } from './agreements';
import { businessRoutes } from './businesses';
import { commissionRoutes } from './commission';
import { customerRoutes } from './customers';
import { serviceRoutes } from './service';
import { staffRoutes } from './staff';
import { stayRoutes } from './stays';
import { voucherRoutes } from './vouchers';
import { writeRoutes } from './writes';

/** The whole API. It types the app's client, drives the server and generates the OpenAPI file. */
export const ROUTES = {
  ...serviceRoutes,
  ...accountRoutes,
  ...businessRoutes,
  ...stayRoutes,
  ...agreementRoutes,
  ...voucherRoutes,
  ...customerRoutes,
  ...commissionRoutes,
  ...writeRoutes,
  ...staffRoutes,
} as const;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

type PartsOf<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'body');

/** What a client sends to a route. */
export type RequestOf<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.input<Routes[Name][Part]>;
};

/** The same request once the server has validated it. */
export type InputOf<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.output<Routes[Name][Part]>;
};

export type ReplyOf<Name extends RouteName> = Routes[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : void;
