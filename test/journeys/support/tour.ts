import { faultsOn } from './audit';
import { expect } from './fixtures';
import { de, en, it } from '../../../mobile/i18n/catalogues';

const LANGUAGES = {
  en: { locale: 'en-GB', words: en },
  it: { locale: 'it-IT', words: it },
  de: { locale: 'de-DE', words: de },
};
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** The roomiest pairing and the tightest. */
const USUAL_SET_UPS = ['en-390', 'de-320'];

export const SET_UPS = Object.fromEntries(
  Object.entries(LANGUAGES)
    .flatMap(([code, language]) =>
      VIEWPORTS.map((viewport) => [`${code}-${viewport.width}`, { ...language, viewport }]),
    )
    .filter(([name]) => process.env.EVERY_SET_UP || USUAL_SET_UPS.includes(name)),
);

/** Runs in the page. A browser has no setting for type size, so this enlarges each text itself. */
function doubleType() {
  for (const text of document.querySelectorAll('[dir=auto]:not([data-doubled])')) {
    if (text.closest('[aria-hidden=true]')) continue;
    const { fontSize, lineHeight } = getComputedStyle(text);
    const factor = Math.min(2, 48 / parseFloat(fontSize));
    text.style.fontSize = `calc(${fontSize} * ${factor})`;
    text.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    text.dataset.doubled = '';
  }
}

/** Runs in the page. How many points of the screen on show are scrolled out of sight. */
function hiddenHeight() {
  const scrollers = document.querySelectorAll('div[tabindex]:not([aria-hidden=true] *)');
  return Math.max(0, ...[...scrollers].map((each) => each.scrollHeight - each.clientHeight));
}

/** A picture from a phone tall enough to need no scrolling, within reason. */
async function screenshotAtFullLength(page, path) {
  const { width, height } = page.viewportSize();
  const more = Math.min(await page.evaluate(hiddenHeight), 2 * height);
  await page.setViewportSize({ width, height: height + more });
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
}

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
      if (process.env.DOUBLE_TYPE) await phone.page.evaluate(doubleType);
      expect.soft(await faultsOn(phone.page), name).toEqual([]);
      const path = `test-results/screens/${tour}-${setUp}/${name}.png`;
      if (process.env.FULL_LENGTH) await screenshotAtFullLength(phone.page, path);
      else await phone.page.screenshot({ path });
    };
    return {
      ...phone,
      snap,
      back: () => phone.tap(words.common.back),
      async stop(name, ...texts) {
        await phone.see(...texts);
        await expect(phone.control(words.common.loading, 'progressbar')).toHaveCount(0);
        await phone.page.waitForFunction(() =>
          [...document.images].every((image) => {
            // A lazy image that is scrolled out of sight would never load.
            image.loading = 'eager';
            return image.complete || !image.checkVisibility();
          }),
        );
        await snap(name);
      },
    };
  };
}
