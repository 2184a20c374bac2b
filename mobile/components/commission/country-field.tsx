import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchPicker } from '@/components/profile/search-picker';
import { useCountries } from '@/store/commission';

/** Where the app's languages are spoken. */
const LIKELY = ['IT', 'DE', 'AT', 'CH', 'GB'];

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
      : [props.value, ...LIKELY].includes(code),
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
