import type {
  BusinessRole,
  InputOf,
  Permission,
  PERMISSIONS,
  ReplyOf,
  RouteName,
  Routes,
} from '@ospiva/contract';
import type { Request } from 'express';

import type { BusinessContext, Context, UserContext } from '../context';

type ContextFor<Access> = Access extends Permission
  ? (typeof PERMISSIONS)[Access]['roles'][number] extends BusinessRole
    ? BusinessContext
    : UserContext
  : Context;

/** The reply of a route that serves something other than JSON. */
export interface Served {
  content: string | Buffer;
  headers: Record<string, string>;
}

/** A handler for every route. Each gets a caller whom the route admits, and validated input. */
export type Handlers = {
  [Name in RouteName]: (
    context: ContextFor<Routes[Name]['access']>,
    input: InputOf<Name>,
    request: Request,
  ) => Promise<Routes[Name] extends { serves: string } ? Served : ReplyOf<Name>>;
};
