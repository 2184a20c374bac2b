import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '@/hooks/use-search';
import { useTimeZones } from '@/store/business';

import { SearchPicker } from './search-picker';

interface Props {
  value: string;
  onChange(zone: string): void;
  error?: string;
}

export function TimeZoneField(props: Props): ReactNode {
  const { t } = useTranslation();
  const { q, setTyped } = useSearch();
  const zones = useTimeZones(q);
  return (
    <SearchPicker
      {...props}
      label={t('timeZone.label')}
      hint={t('timeZone.hint')}
      nameOf={(zone) => zone.replace(/_/g, ' ')}
      search={{
        label: t('timeZone.search'),
        hint: t('timeZone.searchHint'),
        onChangeText: setTyped,
      }}
      matches={q ? zones.data?.items : [props.value]}
      source={zones}
    />
  );
}
