import dayjs from 'dayjs';

import { ApiError } from '../../errors';
import { digest, newToken } from '../../secrets';
import { recordAction } from '../audit/service';
import type { AdminDatabase } from '../queries';

export const OFFICE_SESSION_HOURS = 12;

/** Gives the token for a browser whose address has been proved. */
export function openOfficeSession(db: AdminDatabase, email: string, now: Date): Promise<string> {
  return db.transaction(async (stores) => {
    const { administrators } = stores;
    if (!(await administrators.lockForShare(email))) throw new ApiError('wrong_sign_in_code');

    const token = newToken();
    const expiresAt = dayjs(now).add(OFFICE_SESSION_HOURS, 'hour').toDate();
    await administrators.deleteExpiredSessions(email, now);
    await administrators.insertSession(digest(token), email, expiresAt);
    const context = { db, now, administrator: email };
    await recordAction(stores, context, { action: 'administrator_signed_in' });
    return token;
  });
}
