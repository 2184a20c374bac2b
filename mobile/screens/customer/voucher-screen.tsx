import type { OwnVoucher } from '@ospiva/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AwaitingBody, Screen } from '@/components/ui';
import type { Source } from '@/components/ui/load-states';
import { SpentVoucher } from '@/components/vouchers/spent-voucher';
import { VoucherToShow } from '@/components/vouchers/voucher-to-show';
import type { CustomerRoutes, ScreenProps } from '@/navigation/routes';
import { haptic } from '@/services/haptics';
import { useAgedVoucher, useVoucher } from '@/store/vouchers';

function LoadedVoucher({ stored, source }: { stored: OwnVoucher; source: Source }): ReactNode {
  const voucher = useAgedVoucher(stored, source.dataUpdatedAt);
  const [statusAtOpening] = useState(voucher.status);
  const justScanned = statusAtOpening === 'active' && voucher.status === 'registered';
  useEffect(() => {
    if (justScanned) haptic('success');
  }, [justScanned]);

  const View = voucher.status === 'active' ? VoucherToShow : SpentVoucher;
  return <View voucher={voucher} source={source} />;
}

export function VoucherScreen({ route }: ScreenProps<CustomerRoutes, 'Voucher'>): ReactNode {
  const { t } = useTranslation();
  const query = useVoucher(route.params.id);
  return (
    <Screen title={t('voucher.title')}>
      {query.data ? (
        <LoadedVoucher stored={query.data} source={query} />
      ) : (
        <AwaitingBody source={query} />
      )}
    </Screen>
  );
}
