import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchPicker } from '@/components/profile/search-picker';
import { useCountries } from '@/store/commission';

/** Where the app's languages are spoken, by time zone. */
const LIKELY: Record<string, string> = {
  'Europe/Rome': 'IT',
  'Europe/Berlin': 'DE',
  'Europe/Vienna': 'AT',
  'Europe/Zurich': 'CH',
  'Europe/London': 'GB',
};

/** Where a business is tells more than where its owner's phone comes from. */
export function guessCountry(timeZone: string): string {
  return LIKELY[timeZone] ?? getLocales()[0].regionCode ?? '';
}

interface Props {
  value: string;
  onChange(code: string): void;
  error?: string;
}

export function CountryField(props: Props): ReactNode {
  const { t } = useTranslation();
  const countries = useCountries();
  const [typed, setTyped] = useState('');
  const words = searchWords(typed);
  const all = countries.data?.items;
  const matches = all?.filter(({ code, name }) =>
    words.length > 0
      ? hasSearchWords(searchText(name, code), words)
      : [props.value, ...Object.values(LIKELY)].includes(code),
  );
  return (
    <SearchPicker
      {...props}
      label={t('billing.country')}
      nameOf={(code) =>
        all?.find((country) => country.code === code)?.name ?? (code || t('billing.chooseCountry'))
      }
      search={{ label: t('billing.searchCountry'), onChangeText: setTyped }}
      matches={matches?.map(({ code }) => code)}
      source={countries}
    />
  );
}
