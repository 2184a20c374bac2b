import {
  validateDepartureChange,
  stayStatus,
  type Day,
  type Stay,
  type StayDates,
} from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Sheet, Text, toast } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useKnownHome } from '@/store/home';
import { useWrite } from '@/store/writes';

import { DayField } from './day-field';

interface Props {
  stay: StayDates & { id: string };
  suggested?: Day;
  onClose(): void;
  onChanged?(stay: Stay): void;
}

export function DepartureSheet({ stay, suggested, onClose, onChanged }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useKnownHome<'accommodation'>()?.today ?? stay.arrival;
  const [departure, setDeparture] = useState(suggested ?? stay.departure);
  const change = useWrite('changeStayDates', (changed) => {
    toast(t('stay.departureChanged', { day: format.day(changed.departure) }));
    onClose();
    onChanged?.(changed);
  });

  const status = stayStatus({ ...stay, voided: false }, today);
  const problem = validateDepartureChange({ ...stay, status }, departure, today);
  return (
    <Sheet title={t('stay.changeDeparture')} onClose={onClose}>
      <Text variant="detail" ink="neutral">
        {t('stay.changeDepartureHint', { dates: format.days(stay) })}
      </Text>
      <DayField
        label={t('stay.departure')}
        value={departure}
        onChange={setDeparture}
        error={problem ? errorText(problem) : undefined}
      />
      <FailureNotice error={change.error} />
      <Button
        label={t('common.save')}
        disabled={problem !== null}
        busy={change.isPending}
        onPress={() => change.mutate({ params: { id: stay.id }, body: { departure } })}
      />
    </Sheet>
  );
}
