import { LANGUAGES, type Language } from '@ospiva/contract';

import { privacyPage } from './page';
import type { Handlers } from '../../http/handler';
import { reportHandlers } from '../reports/handlers';

export const privacyHandlers = {
  ...reportHandlers,
  async getPrivacyPage(_context, { query }, request) {
    const preferred = (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
    return {
      content: privacyPage(query.language ?? preferred),
      headers: { 'Cache-Control': 'public, max-age=3600', Vary: 'Accept-Language' },
    };
  },
} satisfies Partial<Handlers>;
