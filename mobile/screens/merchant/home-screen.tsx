import type { MerchantHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingPrompt } from '@/components/commission/billing-rows';
import { MonthAtAGlance } from '@/components/commission/month-at-a-glance';
import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { SaleCard } from '@/components/till/sale-card';
import { WaitingSales } from '@/components/till/waiting-sales';
import { Button, LoadedBody, MenuRow, Message, Screen, SectionTitle } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { useHome } from '@/store/home';

function Overview({ home }: { home: MerchantHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<MerchantRoutes>();
  const openTab = useOpenTab();
  const { agreements, latestVouchers } = home;
  const withoutPartner = agreements.pending > 0 ? 'home.awaitPartners' : 'home.awaitInvitation';
  return (
    <>
      <BusinessGreeting business={home.business} date={format.month(home.month)} />
      <WaitingSales />
      <MonthAtAGlance home={home} />
      <Button
        icon="scan"
        label={t('till.title')}
        onPress={() => navigation.navigate('ScanVoucher')}
      />
      {agreements.pending > 0 && (
        <MenuRow
          icon="mail"
          tone="warning"
          title={t('home.invitationsWaiting', { count: agreements.pending })}
          onPress={() => openTab('Agreements')}
        />
      )}
      <BillingPrompt home={home} />
      {latestVouchers.length > 0 ? (
        <SectionTitle>{t('home.latest')}</SectionTitle>
      ) : (
        <Message
          icon="noVouchers"
          title={t('customers.merchant.empty')}
          detail={t(agreements.active > 0 ? 'home.awaitGuests' : withoutPartner)}
        />
      )}
      {latestVouchers.map((voucher) => (
        <SaleCard key={voucher.id} sale={voucher} />
      ))}
    </>
  );
}

export function MerchantHomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <LoadedBody query={useHome<'merchant'>()}>{(home) => <Overview home={home} />}</LoadedBody>
    </Screen>
  );
}
