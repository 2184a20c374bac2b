import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List, Screen, TabHeader } from '@/components/ui';
import { UnconfirmedChange } from '@/components/vouchers/unconfirmed-change';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { useUnconfirmedChange, useVouchers } from '@/store/vouchers';

export function VouchersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const openTab = useOpenTab();
  const { vouchers, source } = useVouchers();
  const change = useUnconfirmedChange();
  return (
    <Screen>
      <TabHeader title={t('voucher.listTitle')} />
      <List
        source={source}
        items={vouchers}
        header={change && <UnconfirmedChange change={change} />}
        renderItem={(voucher) => (
          <VoucherCard
            voucher={voucher}
            party={voucher.merchant}
            unconfirmed={voucher.status === 'active' && voucher.id === change?.cancelledId}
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
            onPress: () => openTab('Directory'),
          },
        }}
      />
    </Screen>
  );
}
