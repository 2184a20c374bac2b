import type { CookieOptions, Response } from 'express';

import { OFFICE_SESSION_HOURS } from '../../features/administrators/sessions';

const HOUR_MS = 60 * 60 * 1000;
const PRIVATE: CookieOptions = { httpOnly: true, secure: true, sameSite: 'lax' };

export function setOfficeCookie(response: Response, token: string): void {
  response.cookie('ospiva_session', token, { ...PRIVATE, maxAge: OFFICE_SESSION_HOURS * HOUR_MS });
}
