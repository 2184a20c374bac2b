import { foldText, searchWords } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Labelled, PickerFace, Row, Sheet, Text, Touchable } from '@/components/ui';
import { Awaiting } from '@/components/ui/load-states';
import { useRead } from '@/store/reads';

const SUGGESTIONS = 6;

function readable(zone: string): string {
  return zone.replace(/_/g, ' ');
}

function hasWordStarting(zone: string, start: string): boolean {
  return `/${foldText(zone).replace(/_/g, '/')}`.includes(`/${start.replace(/_/g, '/')}`);
}

interface Props {
  value: string;
  onChange(zone: string): void;
  error?: string;
}

function TimeZoneSheet({ value, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const zones = useRead('listTimeZones', { query: {} }, { staleTime: Infinity });
  const [words, setWords] = useState<string[]>([]);
  const matches =
    words.length === 0
      ? [value]
      : zones.data?.items.filter((zone) => words.every((word) => hasWordStarting(zone, word)));

  return (
    <Sheet title={t('timeZone.label')} onClose={onClose}>
      <Field
        icon="search"
        label={t('timeZone.search')}
        hint={t('timeZone.searchHint')}
        onChangeText={(text) => setWords(searchWords(text))}
        autoCorrect={false}
      />
      {!matches && <Awaiting source={zones} />}
      {matches?.length === 0 && <Text ink="neutral">{t('common.noMatch')}</Text>}
      <Row gap="sm" wrap>
        {matches?.slice(0, SUGGESTIONS).map((zone) => (
          <Chip
            key={zone}
            role="radio"
            label={readable(zone)}
            selected={zone === value}
            onPress={() => {
              onChange(zone);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}

export function TimeZoneField(props: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { value, error } = props;
  return (
    <Labelled label={t('timeZone.label')} hint={t('timeZone.hint')} error={error}>
      <Touchable label={`${t('timeZone.label')}, ${readable(value)}`} onPress={() => setOpen(true)}>
        <PickerFace icon="globe" invalid={error !== undefined} value={readable(value)} />
      </Touchable>
      {open && <TimeZoneSheet {...props} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
