import { groupCode } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitingCard } from '@/components/home/waiting-card';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { useCheckIns } from '@/store/stays';

export function WaitingCheckIns(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<AccommodationRoutes>();
  const checkIns = useCheckIns();
  return checkIns.attempts.map(({ subject, request: { body }, reply }) => (
    <WaitingCard
      key={subject}
      kind="checkIn"
      write={checkIns.of(subject)}
      lines={[
        reply?.customer.name ?? t('waiting.guestWithCode', { code: groupCode(subject) }),
        format.days(reply ?? body),
      ]}
      onOpen={() => navigation.navigate('CheckInScan', body)}
    />
  ));
}
