import { LANGUAGES } from '@ospiva/contract';

/** Starts the app's i18n afresh, in an engine that has no plural rules, as Hermes has none. */
function onHermes() {
  delete Intl.PluralRules;
  jest.resetModules();
  return { ...jest.requireActual('@/i18n'), ...jest.requireActual('@/i18n/format') };
}

test.each([
  ['en', ['Same day', '1 night', '2 nights', '1000000 nights']],
  ['it', ['In giornata', '1 notte', '2 notti', '1000000 notti']],
  ['de', ['Ohne Übernachtung', '1 Nacht', '2 Nächte', '1000000 Nächte']],
])('plurals are right in %s without Intl.PluralRules', (language, texts) => {
  const t = onHermes().i18n.getFixedT(language);
  expect([0, 1, 2, 1e6].map((count) => t('stay.nights', { count }))).toEqual(texts);
});

test("every language has its own plural rules, and not i18next's guess", () => {
  onHermes();
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
});

test.each([
  ['en', 'Sunday 15 August 2021', '15 Aug 2021, 20:45', 'March 2021', '€12,345.50', '1.3 km'],
  [
    'it',
    'Domenica 15 agosto 2021',
    '15 ago 2021, 20:45',
    'Marzo 2021',
    '12.345,50\u00a0€',
    '1,3 km',
  ],
  [
    'de',
    'Sonntag, 15. August 2021',
    '15. Aug. 2021, 20:45',
    'März 2021',
    '12.345,50\u00a0€',
    '1,3 km',
  ],
])('days, months, money and distances are written as %s writes them', (language, ...texts) => {
  const format = onHermes().FORMATS[language];
  expect([
    format.fullDay('2021-08-15'),
    format.clock('2021-08-15T20:45'),
    format.month('2021-03'),
    format.money('12345.50', 'EUR'),
    format.distance(1300),
  ]).toEqual(texts);
});
