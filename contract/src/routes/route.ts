import { z } from 'zod';

import { id } from '../inputs/fields';
import type { Role } from '../vocabulary';

/** Who is signed in: a role, or `new` for an account that has no profile yet. */
export type Caller = Role | 'new';

export interface Route {
  summary: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  access: 'anyone' | readonly Caller[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart field that carries a file, in place of a JSON body. */
  upload?: string;
  /** The JSON reply. Without this or `serves`, the reply is a 204. */
  reply?: z.ZodType;
  /** The content type of a reply that is not JSON. */
  serves?: string;
  /** Success is a 201. */
  creates?: true;
}

export type RouteGroup = Record<string, Route>;

export const byId = z.object({ id });
