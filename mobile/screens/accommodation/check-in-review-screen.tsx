import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaySpan } from '@/components/stays/stay-span';
import { Steps } from '@/components/stays/steps';
import { Body, Button, Footer, Notice, Screen } from '@/components/ui';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';

export function CheckInReviewScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'CheckInReview'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('checkIn.title')}>
      <Body>
        <Steps number={2} name={t('checkIn.reviewStep')} />
        <StaySpan dates={route.params} />
        <Button
          variant="text"
          icon="edit"
          label={t('checkIn.changeDates')}
          onPress={navigation.goBack}
        />
        <Notice
          tone="primary"
          icon="qr"
          title={t('checkIn.askGuest')}
          detail={t('checkIn.askGuestHint')}
        />
      </Body>
      <Footer>
        <Button
          icon="scan"
          label={t('checkIn.scan')}
          onPress={() => navigation.navigate('CheckInScan', route.params)}
        />
      </Footer>
    </Screen>
  );
}
