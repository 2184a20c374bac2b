import { z } from 'zod';

import { id } from '../inputs/fields';
import type { Permission } from '../permissions';

export interface Route {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: 'anyone' | Permission;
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
