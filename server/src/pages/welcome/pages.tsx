import { toString as drawQr } from 'qrcode';

import { GuestPage } from './guest-page';
import { PRINT_SCRIPT, RoomSheet } from './room-sheet';
import { findWelcome, type Welcome } from '../../features/welcome/service';
import type { Page, Visit } from '../page';

function readWelcome(visit: Visit): Promise<Welcome> {
  // The address is the page's only protection, so it must not end up in a search engine.
  visit.response.set('X-Robots-Tag', 'noindex');
  return findWelcome(visit, String(visit.request.params.token));
}

export const welcomePages: Page[] = [
  {
    path: '/welcome/:token',
    view: async (visit) => (
      <GuestPage
        welcome={await readWelcome(visit)}
        operator={await visit.db.settings.getOperator()}
      />
    ),
  },
  {
    path: '/welcome/:token/print',
    async view(visit) {
      const welcome = await readWelcome(visit);
      return <RoomSheet welcome={welcome} qr={await drawQr(welcome.url, { type: 'svg' })} />;
    },
  },
  {
    path: PRINT_SCRIPT.path,
    view: async ({ response }) => void response.type('js').send(PRINT_SCRIPT.source),
  },
];
