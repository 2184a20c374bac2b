import { fields, type Language } from '@ospiva/contract';
import type { Request, Response } from 'express';

import { clearCookie, readCookie, setCookie } from './cookie';
import { orNotFound } from '../../errors';
import type { PlatformSettings } from '../../features/settings/records';
import { Format } from '../../i18n/format';
import { digest } from '../../secrets';
import { monthIn } from '../../zones';
import { chooseLanguage } from '../language';
import { hrefHere, hrefTo } from '../links';
import { useVisit, type Page, type Visit } from '../page';

export const OFFICE_LANGUAGES = ['en', 'it'] as const;
export const SIGN_IN_PATH = '/office/sign-in';

/** An administrator's request. It is also the `AdminContext` that their actions take. */
export interface OfficeVisit extends Visit {
  administrator: string;
  sessionHash: string;
  settings: PlatformSettings;
  format: Format;
  /** The zone that most businesses are in. It decides the back office's clock. */
  timeZone: string;
  thisMonth: string;
  /** What the last form did. */
  notice?: string;
}

export type OfficePage = Page<OfficeVisit>;

export function useOffice(): OfficeVisit {
  return useVisit() as OfficeVisit;
}

export function officeLanguage(request: Request, response: Response): Language {
  const language = chooseLanguage(request, OFFICE_LANGUAGES, readCookie(request, 'language'));
  if (request.query.language === language) setCookie(response, 'language', language);
  return language;
}

/** Sends anyone but an administrator to the sign-in page. */
export async function admitAdministrator(visit: Visit): Promise<OfficeVisit | void> {
  const { db, now, request, response } = visit;
  const sessionHash = digest(readCookie(request, 'session') ?? '');
  const administrator = await db.administrators.findBySession(sessionHash, now);
  if (!administrator) {
    const unsaved = request.method === 'POST';
    return response.redirect(303, hrefTo(visit, SIGN_IN_PATH, { unsaved }));
  }

  const notice = readCookie(request, 'notice');
  if (notice) clearCookie(response, 'notice');
  const settings = await db.settings.get();
  const timeZone = (await db.overview.commonestZone()) ?? 'UTC';
  return {
    ...visit,
    administrator,
    sessionHash,
    settings,
    format: new Format(visit.language, settings.currency),
    timeZone,
    thisMonth: monthIn(now, timeZone),
    notice,
  };
}

/** Ends a form with a redirect to its page, so that reloading does not send it again. */
export function confirm(visit: OfficeVisit, notice: string): void {
  setCookie(visit.response, 'notice', notice);
  visit.response.redirect(303, hrefHere(visit));
}

export function idInPath({ request }: Visit): string {
  return orNotFound(fields.id.safeParse(request.params.id).data);
}
