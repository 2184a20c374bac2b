import { addDays, daysBetween, validateNewStay, type Day, type StayDates } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/stays/day-field';
import { Steps } from '@/components/stays/steps';
import {
  AwaitingBody,
  Body,
  Button,
  Chip,
  Footer,
  Labelled,
  Row,
  Screen,
  useConfirm,
} from '@/components/ui';
import { StaleNotice, type Source } from '@/components/ui/load-states';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/home';
import { isOverAYearAhead } from '@/utils/stay-dates';

const QUICK_NIGHTS = [1, 2, 3, 4, 5, 7];

interface FormProps {
  today: Day;
  source: Source;
  onReview(dates: StayDates): void;
}

function DatesForm({ today, source, onReview }: FormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [arrival = today, setArrival] = useState<Day>();
  // A number of nights follows the arrival; a departure that was picked stays where it is.
  const [end, setEnd] = useState<number | Day>(1);

  const departure = typeof end === 'number' ? addDays(arrival, end) : end;
  const invalid = validateNewStay({ arrival, departure }, today);
  const errorAt = (field: keyof StayDates): string | undefined =>
    invalid?.field === field ? errorText(invalid) : undefined;

  const review = (): void => {
    const action = (): void => onReview({ arrival, departure });
    if (!isOverAYearAhead(arrival, today)) return action();
    confirm({
      icon: 'calendar',
      tone: 'primary',
      title: t('checkIn.farAheadQuestion'),
      message: t('checkIn.farAheadExplanation', { day: format.day(arrival) }),
      confirmLabel: t('checkIn.farAheadConfirm'),
      cancelLabel: t('checkIn.changeDates'),
      action,
    });
  };

  return (
    <>
      <Body>
        <Steps number={1} name={t('checkIn.datesStep')} />
        <StaleNotice source={source} />
        <DayField
          label={t('stay.arrival')}
          value={arrival}
          onChange={setArrival}
          error={errorAt('arrival')}
        />
        <Labelled label={t('checkIn.length')}>
          <Row gap="sm" wrap role="radiogroup" aria-label={t('checkIn.length')}>
            {QUICK_NIGHTS.map((count) => (
              <Chip
                key={count}
                role="radio"
                label={t('stay.nights', { count })}
                selected={count === daysBetween(arrival, departure)}
                onPress={() => setEnd(count)}
                style={{ flexGrow: 1, minWidth: '30%' }}
              />
            ))}
          </Row>
        </Labelled>
        <DayField
          label={t('stay.departure')}
          value={departure}
          onChange={setEnd}
          error={errorAt('departure')}
        />
      </Body>
      <Footer>
        <Button label={t('checkIn.review')} disabled={invalid !== null} onPress={review} />
      </Footer>
    </>
  );
}

export function CheckInDatesScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'CheckInDates'>): ReactNode {
  const { t } = useTranslation();
  const { today, home } = useToday();
  return (
    <Screen title={t('checkIn.title')}>
      {today ? (
        <DatesForm
          today={today}
          source={home}
          onReview={(dates) => navigation.navigate('CheckInReview', { ...dates, ...route.params })}
        />
      ) : (
        <AwaitingBody source={home} />
      )}
    </Screen>
  );
}
