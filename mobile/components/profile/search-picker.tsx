import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Labelled, PickerFace, Row, Sheet, Text, Touchable } from '@/components/ui';
import { Awaiting, type Source } from '@/components/ui/load-states';

const SUGGESTIONS = 8;

interface Props {
  label: string;
  hint?: string;
  error?: string;
  value: string;
  nameOf(value: string): string;
  onChange(value: string): void;
  search: { label: string; hint?: string; onChangeText(text: string): void };
  /** The values that fit what was typed, or undefined while `source` has yet to load. */
  matches: string[] | undefined;
  source: Source;
}

/** A field for one value out of hundreds, which is found by typing in a sheet. */
export function SearchPicker({
  value,
  nameOf,
  onChange,
  search,
  matches,
  source,
  ...labelling
}: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { label, error } = labelling;
  const close = (): void => {
    setOpen(false);
    search.onChangeText('');
  };
  return (
    <Labelled {...labelling}>
      <Touchable label={`${label}, ${nameOf(value)}`} onPress={() => setOpen(true)}>
        <PickerFace icon="globe" invalid={error !== undefined} value={nameOf(value)} />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={close}>
          <Field icon="search" autoCorrect={false} {...search} />
          {!matches && <Awaiting source={source} />}
          {matches?.length === 0 && <Text ink="neutral">{t('common.noMatch')}</Text>}
          <Row gap="sm" wrap>
            {matches?.slice(0, SUGGESTIONS).map((match) => (
              <Chip
                key={match}
                role="radio"
                label={nameOf(match)}
                selected={match === value}
                onPress={() => {
                  onChange(match);
                  close();
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Labelled>
  );
}
