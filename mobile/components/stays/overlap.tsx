import { overlapRemedy, type Stay, type StayDates } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Message, Text, WriteButton } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { ApiError } from '@/services/api/failure';
import { useToday } from '@/store/home';
import { useChangeStayDates } from '@/store/stays';
import { changedDates } from '@/utils/stay-dates';

import { StaySpan } from './stay-span';

interface Props {
  /** The `stay_overlaps` refusal. */
  error: ApiError;
  requested: StayDates;
  onCheckIn(dates: StayDates): void;
  onExtended(stay: Stay): void;
  onDone(): void;
}

/** Says which stay is in the way of a check-in, and offers the one remedy that fits. */
export function Overlap({ error, requested, onCheckIn, onExtended, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { today = requested.arrival } = useToday();
  const {
    stayId: id,
    guest,
    ...existing
  } = error.info.details as Record<'stayId' | 'guest' | keyof StayDates, string>;
  const extension = useChangeStayDates(id, onExtended);
  const remedy = overlapRemedy(existing, requested, today);

  if (remedy.kind === 'covered') {
    return (
      <>
        <Message
          urgent
          icon="done"
          title={t('checkIn.already', { name: guest })}
          detail={format.days(existing)}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    );
  }
  if (remedy.kind === 'none') return <FailureNotice error={error} detail={t('checkIn.noRemedy')} />;
  return (
    <>
      <FailureNotice error={error} />
      <Text variant="strong">{t(`checkIn.${remedy.kind}.question`)}</Text>
      <StaySpan dates={remedy.dates} />
      {remedy.kind === 'widen' ? (
        <WriteButton
          write={extension}
          label={t('checkIn.widen.confirm')}
          onPress={() =>
            extension.send({ params: { id }, body: changedDates(existing, remedy.dates) })
          }
        />
      ) : (
        <Button label={t('checkIn.separate.confirm')} onPress={() => onCheckIn(remedy.dates)} />
      )}
    </>
  );
}
