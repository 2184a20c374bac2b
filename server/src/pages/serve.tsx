import { errorStatus } from '@ospiva/contract';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { CurrentVisit, type Page, type Visit } from './page';
import { ApiError } from '../errors';

export function draw(visit: Visit, page: ReactElement | void): void {
  if (!page) return;
  const html = renderToStaticMarkup(<CurrentVisit value={visit}>{page}</CurrentVisit>);
  visit.response.type('html').send(`<!doctype html>${html}`);
}

/** Browsers say where a form was sent from in `Sec-Fetch-Site`, and older ones in `Origin`. */
export function assertSameOrigin({ request, publicUrl }: Visit): void {
  const { origin, 'sec-fetch-site': site } = request.headers;
  const isOurs = site ? site === 'same-origin' : !origin || origin === new URL(publicUrl).origin;
  if (!isOurs) throw new ApiError('cross_site_form');
}

export async function submitForm<V extends Visit>(page: Page<V>, visit: V): Promise<void> {
  const handle = new Map(Object.entries(page.forms ?? {})).get(visit.request.body?.form);
  if (!handle) throw new ApiError('not_found');
  try {
    draw(visit, await handle(visit));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const refused = { ...visit, refusal: error };
    visit.response.status(errorStatus(error.code));
    draw(refused, await page.view(refused));
  }
}
