// Writes what the time-zone search reads, from IANA's zone.tab and Unicode's CLDR:
//   npx tsx scripts/write-time-zones.ts ZONE_TAB CLDR_DATES_FULL_FOLDER
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { LANGUAGES } from '@ospiva/contract';

const [zoneTab = '', cldr] = process.argv.slice(2);

function cityIn(language: string, zone: string): string | undefined {
  const file = `${cldr}/main/${language}/timeZoneNames.json`;
  if (!existsSync(file)) return undefined;
  const { dates } = JSON.parse(readFileSync(file, 'utf8')).main[language];
  // CLDR and Intl both file a zone under its first name, such as Europe/Kiev.
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
  return timeZone.split('/').reduce((node, part) => node?.[part], dates.timeZoneNames.zone)
    ?.exemplarCity;
}

const entries = [...readFileSync(zoneTab, 'utf8').matchAll(/^([A-Z]{2})\t\S+\t(\S+)/gm)].map(
  ([, country = '', zone = '']) => {
    const { language } = new Intl.Locale(`und-${country}`).maximize();
    const names = [...LANGUAGES, language].flatMap((each) => [
      cityIn(each, zone),
      new Intl.DisplayNames(each, { type: 'region' }).of(country),
      new Intl.DisplayNames(each, { type: 'region', style: 'short' }).of(country),
    ]);
    return [zone, [...new Set(names.filter(Boolean))].join(', ')];
  },
);

writeFileSync(
  'server/src/features/businesses/time-zones.json',
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
