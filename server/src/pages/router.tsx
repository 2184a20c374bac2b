import { promisify } from 'node:util';

import { errorStatus, LANGUAGES, type Language } from '@ospiva/contract';
import cookieParser from 'cookie-parser';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';

import { assets } from './assets';
import { chooseLanguage } from './language';
import { OFFICE_PAGES } from './office/pages';
import { signInPage } from './office/sign-in';
import { admitAdministrator, officeLanguage } from './office/visit';
import type { Page, PageContext, Visit } from './page';
import { ErrorPage } from './public/error';
import { PUBLIC_PAGES } from './public/pages';
import { assertSameOrigin, draw, submitForm } from './serve';
import { ApiError } from '../errors';
import { answerNotFound, toApiError } from '../http/errors';
import { translator } from '../i18n';

// The longest form holds the terms of use.
const FORM_KILOBYTES = 1024;
const parseForm = promisify<Request, Response>(
  express.urlencoded({ limit: FORM_KILOBYTES * 1024 }),
);

function readBody({ request, response }: Visit): Promise<void> {
  return parseForm(request, response).catch((error: Error & { status: number }) => {
    throw error.status === 413
      ? new ApiError('body_too_large', { limit: FORM_KILOBYTES })
      : new ApiError('malformed_request', { reason: error.message });
  });
}

/** Pages that share their languages and their visitors. */
interface Section<V extends Visit> {
  pages: Page<V>[];
  language(request: Request, response: Response): Language;
  /** Gives nothing if it has sent the visitor elsewhere. */
  admit(visit: Visit): Promise<V | void>;
}

const anyone = async (visit: Visit): Promise<Visit> => visit;

/** Serves the public pages and the back office. */
export function pagesRouter(newContext: () => PageContext): Router {
  const router = Router().use(assets(), cookieParser());

  function mount<V extends Visit>(section: Section<V>): void {
    const handler =
      (answer: (visit: V) => Promise<void>): RequestHandler =>
      async (request, response) => {
        // Under helmet's "no-referrer", a browser would give our own forms the origin "null".
        response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'same-origin' });
        const language = section.language(request, response);
        const visit = { ...newContext(), request, response, language, t: translator(language) };
        try {
          const admitted = await section.admit(visit);
          if (admitted) await answer(admitted);
        } catch (thrown) {
          const error = toApiError(thrown, visit.log);
          // A download that fails halfway has been cut off already.
          if (response.headersSent) return;
          response.status(errorStatus(error.code));
          draw(visit, <ErrorPage error={error} />);
        }
      };

    for (const page of section.pages) {
      const show = handler(async (visit) => draw(visit, await page.view(visit)));
      const submit = handler(async (visit) => {
        assertSameOrigin(visit);
        await readBody(visit);
        await submitForm(page, visit);
      });
      router.route(page.path).get(show).post(submit);
    }
  }

  mount({
    pages: PUBLIC_PAGES,
    language: (request) => chooseLanguage(request, LANGUAGES),
    admit: anyone,
  });
  mount({ pages: [signInPage], language: officeLanguage, admit: anyone });
  mount({
    pages: [...OFFICE_PAGES, { path: '/office/*rest', view: answerNotFound }],
    language: officeLanguage,
    admit: admitAdministrator,
  });
  return router;
}
