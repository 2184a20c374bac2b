import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommissionRate } from '@/components/till/commission-rate';
import { MonthCard } from '@/components/till/month-card';
import { List, Screen } from '@/components/ui';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/reads';

export function CommissionScreen({
  navigation,
}: ScreenProps<MerchantRoutes, 'Commission'>): ReactNode {
  const { t } = useTranslation();
  const query = useRead('getCommission', { query: {} });
  const { data } = query;
  return (
    <Screen title={t('commission.title')}>
      <List
        source={query}
        items={data?.items.map((month) => ({ id: month.month, month, currency: data.currency }))}
        renderItem={({ id, ...card }) => (
          <MonthCard
            {...card}
            onPress={() => navigation.navigate('CommissionMonth', { month: id })}
          />
        )}
        header={
          data && <CommissionRate rate={data.commissionPerVoucher} currency={data.currency} />
        }
        empty={{
          icon: 'noVouchers',
          title: t('customers.merchant.empty'),
          detail: t('commission.nothingOwed'),
        }}
      />
    </Screen>
  );
}
