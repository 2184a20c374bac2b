import type { MerchantStaffHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { SaleCard } from '@/components/till/sale-card';
import { WaitingSales } from '@/components/till/waiting-sales';
import { AwaitingBody, List, Screen, SectionTitle } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useHome } from '@/store/home';
import { itemsOf } from '@/store/reads';
import { useTodaysSales } from '@/store/till';

function OwnSales({ home }: { home: MerchantStaffHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sales = useTodaysSales();
  return (
    <List
      source={sales}
      items={itemsOf(sales) ?? home.latestVouchers}
      renderItem={(sale) => <SaleCard sale={sale} />}
      header={
        <>
          <BusinessGreeting business={home.business} date={format.fullDay(home.today)} />
          <WaitingSales />
          <SectionTitle>{t('home.ownSales')}</SectionTitle>
        </>
      }
      empty={{ icon: 'noVouchers', title: t('home.noOwnSales'), detail: t('home.awaitGuests') }}
    />
  );
}

export function MerchantStaffHomeScreen(): ReactNode {
  const home = useHome<'merchantStaff'>();
  return (
    <Screen>
      <HomeHeader />
      {home.data ? (
        <OwnSales key={home.data.today} home={home.data} />
      ) : (
        <AwaitingBody source={home} />
      )}
    </Screen>
  );
}
