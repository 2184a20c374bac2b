import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Correction } from '@/components/till/correction';
import { List, Screen } from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useFormat } from '@/i18n/format';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { itemsOf, usePages } from '@/store/reads';

export function CommissionMonthScreen({
  route,
}: ScreenProps<MerchantRoutes, 'CommissionMonth'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vouchers = usePages('listCommissionVouchers', { query: route.params });
  return (
    <Screen title={format.month(route.params.month)}>
      <List
        source={vouchers}
        items={itemsOf(vouchers)}
        renderItem={(voucher) => (
          <VoucherCard voucher={voucher} party={voucher.customer}>
            <Correction key={voucher.id} voucher={voucher} />
          </VoucherCard>
        )}
        empty={{ icon: 'noVouchers', title: t('customers.merchant.empty') }}
      />
    </Screen>
  );
}
