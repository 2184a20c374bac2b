import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List, Screen, TabHeader } from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { itemsOf, usePages } from '@/store/reads';

export function VouchersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const vouchers = usePages('listVouchers', { query: {} });
  return (
    <Screen>
      <TabHeader title={t('voucher.listTitle')} />
      <List
        source={vouchers}
        items={itemsOf(vouchers)}
        renderItem={(voucher) => (
          <VoucherCard
            voucher={voucher}
            party={voucher.merchant}
            onPress={() => navigation.navigate('Voucher', { id: voucher.id })}
          />
        )}
        empty={{
          icon: 'noVouchers',
          title: t('voucher.noneYet'),
          detail: t('voucher.noneYetHint'),
          action: {
            icon: 'shop',
            label: t('voucher.chooseMerchant'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Directory' }),
          },
        }}
      />
    </Screen>
  );
}
