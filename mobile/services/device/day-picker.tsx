import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import type { DayPickerProps } from './types';

/** Android's picker is a dialog that is opened by a call; iOS's is a view that needs a sheet. */
export function DayPicker({ label, value, onChange, children }: DayPickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [sheetOpen, setSheetOpen] = useState(false);
  const picker = {
    mode: 'date',
    // Both work in the phone's zone, where noon exists on every day.
    value: dayjs(value).hour(12).toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  } as const;

  return (
    <>
      <Touchable
        label={`${label}, ${format.day(value)}`}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setSheetOpen(true)
        }
      >
        {children}
      </Touchable>
      {sheetOpen && (
        <Sheet title={label} dragsByHandleOnly onClose={() => setSheetOpen(false)}>
          <DateTimePicker
            {...picker}
            display="inline"
            locale={i18n.language}
            themeVariant="light"
            accentColor={colors.primary}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={() => setSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
