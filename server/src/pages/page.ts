import type { Language } from '@ospiva/contract';
import type { Request, Response } from 'express';
import type { TFunction } from 'i18next';
import { createContext, use, type ReactElement } from 'react';

import type { Context } from '../context';
import type { ApiError } from '../errors';
import type { AdminDatabase } from '../features/queries';

export interface PageContext extends Context {
  db: AdminDatabase;
}

/** One request for a page. It is also the context that services take. */
export interface Visit extends PageContext {
  request: Request;
  response: Response;
  language: Language;
  t: TFunction;
  /** Why the form that was just sent was refused. */
  refusal?: ApiError;
}

/** What to draw, or nothing once the request has been answered with a redirect or a file. */
type View<V> = (visit: V) => Promise<ReactElement | void>;

export interface Page<V extends Visit = Visit> {
  path: string;
  view: View<V>;
  /**
   * A form posts to the page that it is on, under one of these names. If its handler throws an
   * `ApiError`, the view is drawn again with the reason and with what was typed.
   */
  forms?: Record<string, View<V>>;
}

export const CurrentVisit = createContext<Visit | null>(null);

export function useVisit(): Visit {
  return use(CurrentVisit) as Visit;
}
