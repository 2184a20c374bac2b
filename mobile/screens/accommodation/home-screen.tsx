import type { AccommodationHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { Button, LoadedBody, MenuRow, Screen, StatTiles } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes, type Presence } from '@/navigation/routes';
import { useHome } from '@/store/home';

function Overview({ home }: { home: AccommodationHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<AccommodationRoutes>();
  const showGuests = (presence?: Presence): void =>
    navigation.navigate('Tabs', { screen: 'Customers', params: { presence } });
  const { active, pending, unsent } = home.agreements;
  const partnerships =
    active + pending > 0
      ? t('home.agreementCounts', { active, pending })
      : t('agreements.accommodation.empty');

  return (
    <>
      <BusinessGreeting business={home.business} date={format.fullDay(home.today)} />
      <StatTiles
        stats={[
          {
            icon: 'bed',
            tone: 'primary',
            label: t('home.guestsInHouse'),
            value: home.guestsInHouse,
            onPress: () => showGuests('inHouse'),
          },
          {
            icon: 'arrival',
            tone: 'success',
            label: t('home.arrivalsToday'),
            value: home.arrivalsToday,
            onPress: () => showGuests('arriving'),
          },
        ]}
      />
      <Button
        icon="checkIn"
        label={t('checkIn.title')}
        onPress={() => navigation.navigate('CheckInDates')}
      />
      <MenuRow
        icon="people"
        title={t('customers.accommodation.title')}
        detail={t('home.guestsHint')}
        onPress={showGuests}
      />
      <MenuRow
        icon="agreement"
        tone={unsent > 0 ? 'failure' : 'success'}
        title={t('agreements.title')}
        detail={unsent > 0 ? t('home.unsentEmails', { count: unsent }) : partnerships}
        onPress={() => navigation.navigate('Tabs', { screen: 'Agreements' })}
      />
      <MenuRow
        icon="person"
        tone="neutral"
        title={t('profile.title')}
        detail={t('home.profileHint')}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
}

export function AccommodationHomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <LoadedBody query={useHome<'accommodation'>()}>
        {(home) => <Overview home={home} />}
      </LoadedBody>
    </Screen>
  );
}
