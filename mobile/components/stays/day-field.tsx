import type { Day } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Labelled, PickerFace } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRuntime } from '@/store/runtime';

interface Props {
  label: string;
  value: Day;
  onChange(day: Day): void;
  error?: string;
}

export function DayField({ error, ...picker }: Props): ReactNode {
  const { DayPicker } = useRuntime().device;
  const format = useFormat();
  return (
    <Labelled label={picker.label} error={error}>
      <DayPicker {...picker}>
        <PickerFace
          icon="calendar"
          invalid={error !== undefined}
          value={format.fullDay(picker.value)}
        />
      </DayPicker>
    </Labelled>
  );
}
