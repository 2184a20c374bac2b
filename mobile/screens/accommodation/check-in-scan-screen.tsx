import { groupCode, type Stay, type StayDates } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner } from '@/components/scanner/scanner';
import { useScan } from '@/components/scanner/use-scan';
import { Overlap } from '@/components/stays/overlap';
import { StaySpan } from '@/components/stays/stay-span';
import { Steps } from '@/components/stays/steps';
import { Body, Button, FailureNotice, Footer, Message, Screen } from '@/components/ui';
import { useWriteResult } from '@/hooks/use-write-result';
import { useFormat } from '@/i18n/format';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useCheckIns } from '@/store/stays';

export function CheckInScanScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'CheckInScan'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { customerCode: waitingCode = '', ...dates } = route.params;
  const [code, setCode] = useState(waitingCode);
  const checkIns = useCheckIns();
  const write = checkIns.of(code);
  const [recorded, clearRecorded] = useWriteResult(write);
  const [extended, setExtended] = useState<Stay>();

  const checkIn = (
    customerCode: string,
    { arrival, departure }: StayDates = dates,
  ): Promise<unknown> => {
    if (write.status === 'refused') write.dismiss();
    setCode(customerCode);
    return checkIns.of(customerCode).send({ body: { customerCode, arrival, departure } });
  };
  const scan = useScan('customer', write, checkIn, groupCode(waitingCode));

  const stay = recorded?.reply ?? extended;
  if (stay) {
    const takeNextGuest = (): void => {
      write.dismiss();
      clearRecorded();
      setExtended(undefined);
      scan.setTyped('');
    };
    return (
      <Screen title={t('checkIn.title')}>
        <Body>
          <Message
            urgent
            icon="done"
            tone="success"
            title={t(extended ? 'checkIn.extended' : 'checkIn.recorded')}
            detail={stay.customer.name}
          />
          <StaySpan dates={stay} />
        </Body>
        <Footer>
          <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
          <Button
            variant="text"
            icon="checkIn"
            label={t('checkIn.another')}
            onPress={takeNextGuest}
          />
        </Footer>
      </Screen>
    );
  }

  const overlap = failedWith(write.error, 'stay_overlaps') && (
    <Overlap
      error={write.error}
      requested={dates}
      onExtended={setExtended}
      onDone={() => navigation.popToTop()}
      onCheckIn={(later) => {
        navigation.setParams(later);
        void checkIn(code, later);
      }}
    />
  );
  // A check-in can wait on the phone until its arrival is too long ago.
  const tooLate = failedWith(write.error, 'arrival_too_early') && (
    <>
      <FailureNotice error={write.error} />
      <Button
        variant="outline"
        icon="calendar"
        label={t('checkIn.changeDates')}
        onPress={() => navigation.popTo('CheckInDates', { customerCode: code })}
      />
    </>
  );
  return (
    <Screen title={t('checkIn.title')}>
      <Scanner scan={scan} refusal={overlap || tooLate || undefined} paused={overlap !== false}>
        <Steps number={3} name={format.days(dates)} />
      </Scanner>
    </Screen>
  );
}
