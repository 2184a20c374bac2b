import type { ReactNode } from 'react';

import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { WaitingCheckIns } from '@/components/stays/waiting-check-ins';
import { LoadedBody, Screen } from '@/components/ui';
import { Reception } from '@/components/welcome/reception';
import { useFormat } from '@/i18n/format';
import { useHome } from '@/store/home';

export function AccommodationStaffHomeScreen(): ReactNode {
  const format = useFormat();
  return (
    <Screen>
      <HomeHeader />
      <LoadedBody query={useHome<'accommodationStaff'>()}>
        {(home) => (
          <>
            <BusinessGreeting business={home.business} date={format.fullDay(home.today)} />
            <WaitingCheckIns />
            <Reception home={home} />
          </>
        )}
      </LoadedBody>
    </Screen>
  );
}
