import { Router } from 'express';

import type { Inbox } from './inbox';
import { presentSignIn } from '../../server/src/features/auth/present';
import { signInVerifiedEmail } from '../../server/src/features/auth/service';
import type { Database } from '../../server/src/features/queries';
import { LOGINS } from '../town/logins';

/** What the workbench calls: the inbox, and a session for each demo login with no code. */
export function devRoutes(database: Database, inbox: Inbox): Router {
  const router = Router();
  router.get('/inbox', (_request, response) => response.json(inbox));
  router.post('/inbox/:state', (request, response) => {
    inbox.down = request.params.state === 'down';
    response.end();
  });
  for (const [role, { email }] of Object.entries(LOGINS)) {
    router.post(`/logins/${role}`, async (_request, response) => {
      response.json(presentSignIn(await signInVerifiedEmail(database, email, new Date())));
    });
  }
  return router;
}
