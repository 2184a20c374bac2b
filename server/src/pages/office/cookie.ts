import type { CookieOptions, Request, Response } from 'express';

import { OFFICE_SESSION_HOURS } from '../../features/administrators/sessions';

/** The back office's cookies, and how many minutes each lasts. The public pages set none. */
const MINUTES = {
  session: OFFICE_SESSION_HOURS * 60,
  language: 365 * 24 * 60,
  /** Carries a form's confirmation across the redirect that follows it. */
  notice: 1,
};
type CookieName = keyof typeof MINUTES;

const PRIVATE: CookieOptions = { httpOnly: true, secure: true, sameSite: 'lax' };

export function readCookie(request: Request, name: CookieName): string | undefined {
  const value: unknown = request.cookies[`ospiva_${name}`];
  // cookie-parser makes an object of a value that starts with "j:".
  return typeof value === 'string' ? value : undefined;
}

export function setCookie(response: Response, name: CookieName, value: string): void {
  response.cookie(`ospiva_${name}`, value, { ...PRIVATE, maxAge: MINUTES[name] * 60_000 });
}

export function clearCookie(response: Response, name: CookieName): void {
  response.clearCookie(`ospiva_${name}`, PRIVATE);
}

export function setOfficeCookie(response: Response, token: string): void {
  setCookie(response, 'session', token);
}
