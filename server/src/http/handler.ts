import type { BusinessRole, InputOf, ReplyOf, RouteName, Routes } from '@ospiva/contract';
import type { Request } from 'express';

import type { BusinessContext, Context, UserContext } from '../context';

type ContextOf<Name extends RouteName> = Routes[Name]['access'] extends 'anyone'
  ? Context
  : Routes[Name]['access'][number] extends BusinessRole
    ? BusinessContext
    : UserContext;

/** The reply of a route that serves something other than JSON. */
export interface Served {
  content: string | Buffer;
  headers: Record<string, string>;
}

/** A handler for every route. Each gets a caller whom the route admits, and validated input. */
export type Handlers = {
  [Name in RouteName]: (
    context: ContextOf<Name>,
    input: InputOf<Name>,
    request: Request,
  ) => Promise<Routes[Name] extends { serves: string } ? Served : ReplyOf<Name>>;
};
