import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner } from '@/components/scanner/scanner';
import { Screen } from '@/components/ui';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/store/runtime';

export function ScanVoucherScreen({
  navigation,
}: ScreenProps<MerchantRoutes, 'ScanVoucher'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const lookUp = async (code: string): Promise<void> => {
    const voucher = await api.call('lookUpVoucher', { body: { code } });
    if (navigation.isFocused()) navigation.navigate('Sale', { voucher, code });
  };
  return (
    <Screen title={t('till.title')}>
      <Scanner kind="voucher" onCode={lookUp} />
    </Screen>
  );
}
