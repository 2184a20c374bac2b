import { faultsOn } from './audit';
import { expect } from './fixtures';
import { en, it } from '../../../mobile/i18n/catalogues';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

export const SET_UPS = {
  'en-390': { locale: 'en-GB', viewport: LARGE, words: en },
  'it-320': { locale: 'it-IT', viewport: SMALL, words: it },
  ...(process.env.EVERY_SET_UP && {
    'en-320': { locale: 'en-GB', viewport: SMALL, words: en },
    'it-390': { locale: 'it-IT', viewport: LARGE, words: it },
  }),
};

/** Opens phones whose `stop` audits the screen on show and saves a picture of it. */
export function tourist(phoneOf, tour, setUp) {
  const { words, ...options } = SET_UPS[setUp];
  return async (person, more = {}) => {
    const phone = await phoneOf(person, {
      ...options,
      ...more,
      timezoneId: 'Europe/Rome',
      reducedMotion: 'reduce',
      deviceScaleFactor: 2,
    });
    const snap = async (name) => {
      await phone.page.screenshot({ path: `test-results/screens/${tour}-${setUp}/${name}.png` });
      expect.soft(await faultsOn(phone.page), name).toEqual([]);
    };
    return {
      ...phone,
      snap,
      back: () => phone.tap(words.common.back),
      async stop(name, ...texts) {
        await phone.see(...texts);
        await expect(phone.control(words.common.loading, 'progressbar')).toHaveCount(0);
        await phone.page.waitForFunction(() =>
          [...document.images].every((image) => image.complete || !image.checkVisibility()),
        );
        await snap(name);
      },
    };
  };
}
