import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MenuRow, StatTiles } from '@/components/ui';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import type { HomeOf } from '@/store/home';

import { GuestsToday } from './guests-today';

/** The front desk's part of Home, which the owner and the staff both have. */
export function Reception({
  home,
}: {
  home: HomeOf<'accommodation' | 'accommodationStaff'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const openTab = useOpenTab();
  return (
    <>
      <StatTiles
        stats={[
          {
            icon: 'bed',
            tone: 'primary',
            label: t('home.guestsInHouse'),
            value: home.guestsInHouse,
            onPress: () => openTab('Customers', { presence: 'inHouse' }),
          },
          {
            icon: 'arrival',
            tone: 'success',
            label: t('home.arrivalsToday'),
            value: home.arrivalsToday,
            onPress: () => openTab('Customers', { presence: 'arriving' }),
          },
        ]}
      />
      <Button
        icon="checkIn"
        label={t('checkIn.title')}
        onPress={() => navigation.navigate('CheckInDates')}
      />
      <GuestsToday movement="arrival" guests={home.arrivals} />
      <GuestsToday movement="departure" guests={home.departures} />
      <MenuRow
        icon="people"
        title={t('customers.accommodation.title')}
        detail={t('home.guestsHint')}
        onPress={() => openTab('Customers')}
      />
    </>
  );
}
