import type { MerchantHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessGreeting } from '@/components/home/business-greeting';
import { HomeHeader } from '@/components/home/home-header';
import { Correction } from '@/components/till/correction';
import {
  Button,
  HeroFigure,
  LoadedBody,
  MenuRow,
  Message,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useFormat } from '@/i18n/format';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { useHome } from '@/store/home';

function Overview({ home }: { home: MerchantHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<MerchantRoutes>();
  const { agreements, latestVouchers } = home;
  return (
    <>
      <BusinessGreeting business={home.business} date={format.month(home.month)} />
      <HeroFigure
        label={t('commission.owed')}
        figure={format.money(home.commissionOwed, home.currency)}
        note={t('home.vouchersThisMonth', { count: home.vouchersThisMonth })}
        onPress={() => navigation.navigate('Commission')}
      />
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
          onPress={() => navigation.navigate('Tabs', { screen: 'Agreements' })}
        />
      )}
      {latestVouchers.length > 0 ? (
        <SectionTitle>{t('home.latest')}</SectionTitle>
      ) : (
        <Message
          icon="noVouchers"
          title={t('customers.merchant.empty')}
          detail={t(agreements.active > 0 ? 'home.awaitGuests' : 'home.awaitPartners')}
        />
      )}
      {latestVouchers.map((voucher) => (
        <VoucherCard key={voucher.id} voucher={voucher} party={voucher.customer}>
          <Correction voucher={voucher} />
        </VoucherCard>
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
