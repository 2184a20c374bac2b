import { Router } from 'express';

import type { Inbox } from './inbox';
import { addAdministrator } from '../../server/src/features/administrators/service';
import { openOfficeSession } from '../../server/src/features/administrators/sessions';
import { presentSignIn } from '../../server/src/features/auth/present';
import { signInVerifiedEmail } from '../../server/src/features/auth/service';
import type { AdminDatabase } from '../../server/src/features/queries';
import { setOfficeCookie } from '../../server/src/pages/office/cookie';
import { ADMINISTRATOR_EMAIL, LOGINS } from '../town/logins';

/** What the workbench calls: the inbox, and a session for each demo login with no code. */
export function devRoutes(db: AdminDatabase, inbox: Inbox): Router {
  const router = Router();
  router.get('/inbox', (_request, response) => response.json(inbox));
  router.post('/inbox/:state', (request, response) => {
    inbox.down = request.params.state === 'down';
    response.end();
  });
  for (const [login, { email }] of Object.entries(LOGINS)) {
    router.post(`/logins/${login}`, async (_request, response) => {
      response.json(presentSignIn(await signInVerifiedEmail(db, email, new Date(), 'Browser tab')));
    });
  }
  router.get('/logins/administrator', async (_request, response) => {
    const now = new Date();
    await addAdministrator({ db, now, administrator: null }, ADMINISTRATOR_EMAIL);
    setOfficeCookie(response, await openOfficeSession(db, ADMINISTRATOR_EMAIL, now));
    response.redirect('/office');
  });
  return router;
}
