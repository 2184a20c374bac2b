import { test as base, expect } from '@playwright/test';

import { openPhone } from './phone';
import { EXPORT_FOLDER } from '../../../dev/server/expo';
import { runApp } from '../../support/app';

export { expect };

export const test = base.extend({
  /** The real server on a database of its own, at 12:00 on 12 August 2027 in Rome. */
  server: async ({ browserName: _ }, provide) => {
    const server = await runApp('postgres', { files: EXPORT_FOLDER });
    await provide(server);
    await server.stop();
  },

  town: ({ server }, provide) => provide(server.town),

  /** Opens the app, signed in as the person given or freshly installed. */
  phoneOf: async ({ browser, server }, provide, info) => {
    const phones = [];
    await provide(async (person, options) => {
      phones.push(await openPhone(browser, server, person, options));
      return phones.at(-1);
    });
    for (const [index, { page, context, mishaps }] of phones.entries()) {
      if (info.status !== 'passed')
        await page.screenshot({ path: info.outputPath(`${index}.png`) });
      await context.close();
      expect(mishaps).toEqual([]);
    }
  },
});
