import {
  daysBetween,
  validateStayChange,
  type Day,
  type Stay,
  type StayDates,
} from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Sheet, Text, toast, WriteButton } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/store/home';
import { useChangeStayDates } from '@/store/stays';
import { changedDates, isOverAYearAhead } from '@/utils/stay-dates';

import { DayField } from './day-field';

/** Changes a stay's departure, and the arrival of one that has yet to begin. */
export function DatesSheet({ stay, onClose }: { stay: Stay; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { today = stay.arrival } = useToday();
  const [picked, setPicked] = useState<Partial<StayDates>>({});
  const change = useChangeStayDates(stay.id, (changed) => {
    toast(t('stay.changed', { dates: format.days(changed) }));
    onClose();
  });

  const dates = { arrival: stay.arrival, departure: stay.departure, ...picked };
  const body = changedDates(stay, dates);
  const invalid = validateStayChange(stay, dates, today);
  const shortens =
    !invalid &&
    daysBetween(dates.arrival, dates.departure) < daysBetween(stay.arrival, stay.departure);
  const field = (end: keyof StayDates): ReactNode => (
    <DayField
      label={t(`stay.${end}`)}
      value={dates[end]}
      onChange={(day: Day) => setPicked({ ...picked, [end]: day })}
      error={invalid && (invalid.field ?? 'departure') === end ? errorText(invalid) : undefined}
    />
  );

  return (
    <Sheet
      title={t(stay.status === 'upcoming' ? 'checkIn.changeDates' : 'stay.changeDeparture')}
      onClose={onClose}
    >
      <Text variant="detail" ink="neutral">
        {t('stay.changeHint', { name: stay.customer.name, dates: format.days(stay) })}
      </Text>
      {(stay.status === 'upcoming' || body.arrival) && field('arrival')}
      {field('departure')}
      {shortens && (
        <Notice
          urgent
          tone="warning"
          icon="alert"
          title={t('stay.shortens')}
          detail={t('stay.shortensHint', { dates: format.days(dates) })}
        />
      )}
      {body.arrival && isOverAYearAhead(body.arrival, today) && (
        <Notice urgent tone="warning" icon="calendar" title={t('checkIn.farAheadQuestion')} />
      )}
      <WriteButton
        write={change}
        label={t('common.save')}
        disabled={invalid !== null || !(body.arrival ?? body.departure)}
        onPress={() => change.send({ params: { id: stay.id }, body })}
      />
    </Sheet>
  );
}
