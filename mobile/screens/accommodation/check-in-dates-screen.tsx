import { addDays, daysBetween, validateNewStay, type Day, type StayDates } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/stays/day-field';
import { Steps } from '@/components/stays/steps';
import { AwaitingBody, Body, Button, Chip, Footer, Labelled, Row, Screen } from '@/components/ui';
import { StaleNotice, type Source } from '@/components/ui/load-states';
import { errorText } from '@/i18n/errors';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { useHome } from '@/store/home';

const QUICK_NIGHTS = [1, 2, 3, 4, 5, 7];

function DatesForm({ today, source }: { today: Day; source: Source }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const [arrival = today, setArrival] = useState<Day>();
  // A number of nights follows the arrival; a departure that was picked stays where it is.
  const [end, setEnd] = useState<number | Day>(1);

  const departure = typeof end === 'number' ? addDays(arrival, end) : end;
  const problem = validateNewStay({ arrival, departure }, today);
  const errorAt = (field: keyof StayDates): string | undefined =>
    problem?.field === field ? errorText(problem) : undefined;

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
        <Button
          label={t('checkIn.review')}
          disabled={problem !== null}
          onPress={() => navigation.navigate('CheckInReview', { arrival, departure })}
        />
      </Footer>
    </>
  );
}

export function CheckInDatesScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome<'accommodation'>();
  return (
    <Screen title={t('checkIn.title')}>
      {home.data ? (
        <DatesForm today={home.data.today} source={home} />
      ) : (
        <AwaitingBody source={home} />
      )}
    </Screen>
  );
}
