import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Labelled, PickerFace, Row, Sheet, Text, Touchable } from '@/components/ui';
import { Awaiting } from '@/components/ui/load-states';
import { useCountries } from '@/store/commission';

const MOST_MATCHES = 8;
/** Where the app's languages are spoken. */
const LIKELY = ['IT', 'DE', 'AT', 'CH', 'GB'];

interface Props {
  value: string;
  onChange(code: string): void;
  error?: string;
}

function CountrySheet({ value, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const countries = useCountries();
  const [typed, setTyped] = useState('');
  const words = searchWords(typed);
  const matches = countries.data?.items.filter(({ code, name }) =>
    words.length > 0
      ? hasSearchWords(searchText(name, code), words)
      : [value, ...LIKELY].includes(code),
  );

  function choose(code: string): void {
    onChange(code);
    onClose();
  }

  return (
    <Sheet title={t('billing.country')} onClose={onClose}>
      <Field
        icon="search"
        label={t('billing.searchCountry')}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      {!matches && <Awaiting source={countries} />}
      {matches?.length === 0 && <Text ink="neutral">{t('common.noMatch')}</Text>}
      <Row gap="sm" wrap>
        {matches?.slice(0, MOST_MATCHES).map(({ code, name }) => (
          <Chip
            key={code}
            role="radio"
            label={name}
            selected={code === value}
            onPress={() => choose(code)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

export function CountryField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = useCountries().data?.items.find(({ code }) => code === value);
  const name = chosen?.name ?? (value || t('billing.chooseCountry'));
  return (
    <Labelled label={t('billing.country')} error={error}>
      <Touchable label={`${t('billing.country')}, ${name}`} onPress={() => setOpen(true)}>
        <PickerFace icon="globe" invalid={error !== undefined} value={name} />
      </Touchable>
      {open && <CountrySheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
