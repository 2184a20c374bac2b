import type { OwnVoucher } from '@ospiva/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AwaitingBody, Screen, toast } from '@/components/ui';
import type { Source } from '@/components/ui/load-states';
import { ActiveVoucher } from '@/components/vouchers/active-voucher';
import { InactiveVoucher } from '@/components/vouchers/inactive-voucher';
import type { CustomerRoutes, ScreenProps } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { haptic } from '@/services/haptics';
import { useCancelVoucher, useVoucher } from '@/store/vouchers';

function LoadedVoucher({ voucher, source }: { voucher: OwnVoucher; source: Source }): ReactNode {
  const [statusAtOpening] = useState(voucher.status);
  const justScanned = statusAtOpening === 'active' && voucher.status === 'registered';
  useEffect(() => {
    if (justScanned) haptic('success');
  }, [justScanned]);

  const View = voucher.status === 'active' ? ActiveVoucher : InactiveVoucher;
  return <View voucher={voucher} source={source} />;
}

export function VoucherScreen({ route }: ScreenProps<CustomerRoutes, 'Voucher'>): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { voucher, source } = useVoucher(route.params.id);
  useCancelVoucher(({ id }) => {
    if (id !== route.params.id) return;
    toast(t('voucher.cancelled'));
    openTab('Directory');
  });
  return (
    <Screen title={t('voucher.title')}>
      {voucher ? (
        <LoadedVoucher voucher={voucher} source={source} />
      ) : (
        <AwaitingBody source={source} />
      )}
    </Screen>
  );
}
