import type { Day, ErrorDetails } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner } from '@/components/scanner/scanner';
import { DepartureSheet } from '@/components/stays/departure-sheet';
import { StaySpan } from '@/components/stays/stay-span';
import { Steps } from '@/components/stays/steps';
import { Body, Button, Footer, Message, Screen } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes, type ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useWrite } from '@/store/writes';

/** A guest who is checked in twice usually means to stay longer. */
function OverlapRemedy({
  details = {},
  departure,
}: {
  details?: ErrorDetails;
  departure: Day;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const [open, setOpen] = useState(false);
  const { stayId: id, ...dates } = details as Record<'stayId' | 'arrival' | 'departure', string>;
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="calendar"
        label={t('stay.changeDeparture')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DepartureSheet
          stay={{ id, ...dates }}
          suggested={departure}
          onClose={() => setOpen(false)}
          onChanged={() => navigation.popToTop()}
        />
      )}
    </>
  );
}

export function CheckInScanScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'CheckInScan'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: stay, mutateAsync: checkIn, reset } = useWrite('checkIn');
  const dates = route.params;

  if (stay) {
    return (
      <Screen title={t('checkIn.title')}>
        <Body>
          <Message
            urgent
            icon="done"
            tone="success"
            title={t('checkIn.recorded')}
            detail={stay.customer.name}
          />
          <StaySpan dates={stay} />
        </Body>
        <Footer>
          <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
          <Button variant="text" icon="checkIn" label={t('checkIn.another')} onPress={reset} />
        </Footer>
      </Screen>
    );
  }

  return (
    <Screen title={t('checkIn.title')}>
      <Scanner
        kind="customer"
        onCode={(customerCode) => checkIn({ body: { customerCode, ...dates } })}
        remedyFor={(error) =>
          failedWith(error, 'stay_overlaps') && (
            <OverlapRemedy details={error.info.details} departure={dates.departure} />
          )
        }
      >
        <Steps number={3} name={format.days(dates)} />
      </Scanner>
    </Screen>
  );
}
