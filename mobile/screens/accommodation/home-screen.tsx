import type { AccommodationHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { WaitingCheckIns } from '@/components/stays/waiting-check-ins';
import { LoadedBody, MenuRow, Screen } from '@/components/ui';
import { Reception } from '@/components/welcome/reception';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { useHome } from '@/store/home';

function Overview({ home }: { home: AccommodationHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<AccommodationRoutes>();
  const openTab = useOpenTab();
  const { active, pending, unsent } = home.agreements;
  const partnerships =
    active + pending > 0
      ? t('home.agreementCounts', { active, pending })
      : t('agreements.accommodation.empty');

  return (
    <>
      <BusinessGreeting business={home.business} date={format.fullDay(home.today)} />
      <WaitingCheckIns />
      <Reception home={home} />
      <MenuRow
        icon="agreement"
        tone={unsent > 0 ? 'failure' : 'success'}
        title={t('agreements.title')}
        detail={unsent > 0 ? t('home.unsentEmails', { count: unsent }) : partnerships}
        onPress={() => openTab('Agreements')}
      />
      <MenuRow
        icon="welcome"
        tone="berry"
        title={t('guestWelcome.title')}
        detail={t('guestWelcome.hint')}
        onPress={() => navigation.navigate('WelcomeGuests')}
      />
      <MenuRow
        icon="person"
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
