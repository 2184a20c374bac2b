import { formatPhone, type CustomerHistory } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { StayActions } from '@/components/stays/stay-actions';
import { StayCard } from '@/components/stays/stay-card';
import { Correction } from '@/components/till/correction';
import { Button, List, Portrait, Screen, SectionTitle } from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes, type ScreenProps } from '@/navigation/routes';
import { usePages } from '@/store/reads';
import { useUser } from '@/store/runtime';

function Particulars({ customer }: { customer: CustomerHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<BusinessRoutes>();
  const name = useFormat().name(customer);
  const { phone, stays } = customer;
  // Voiding a guest's only stay ends the host's access to them.
  const isOnlyStay = stays.filter(({ status }) => status !== 'voided').length === 1;
  return (
    <>
      <Portrait name={name}>
        {phone && (
          <Button
            compact
            variant="outline"
            icon="phone"
            label={t('customers.call', { phone: formatPhone(phone) })}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        )}
      </Portrait>
      {stays.length > 0 && <SectionTitle>{t('customers.stays')}</SectionTitle>}
      {stays.map((stay) => (
        <StayCard key={stay.id} stay={stay}>
          <StayActions stay={stay} onVoided={() => isOnlyStay && navigation.goBack()} />
        </StayCard>
      ))}
      <SectionTitle>{t('voucher.listTitle')}</SectionTitle>
    </>
  );
}

export function CustomerScreen({ route }: ScreenProps<BusinessRoutes, 'Customer'>): ReactNode {
  const { t } = useTranslation();
  const isHost = useUser().role === 'accommodation';
  const history = usePages('getCustomer', { params: route.params, query: {} });
  const customer = history.data?.pages[0];
  return (
    <Screen title={t(isHost ? 'customers.accommodation.one' : 'customers.merchant.one')}>
      <List
        source={history}
        items={history.data?.pages.flatMap((page) => page.vouchers)}
        renderItem={(voucher) => (
          <VoucherCard voucher={voucher} party={isHost ? voucher.merchant : voucher.accommodation}>
            <Correction key={voucher.id} voucher={voucher} />
          </VoucherCard>
        )}
        header={customer && <Particulars customer={customer} />}
        empty={{ icon: 'noVouchers', title: t('customers.merchant.empty') }}
      />
    </Screen>
  );
}
