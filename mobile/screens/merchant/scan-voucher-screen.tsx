import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner } from '@/components/scanner/scanner';
import { useScan } from '@/components/scanner/use-scan';
import { FailureNotice, Screen } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { haptic } from '@/services/haptics';
import { useLookUpVoucher } from '@/store/till';

export function ScanVoucherScreen({
  navigation,
}: ScreenProps<MerchantRoutes, 'ScanVoucher'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lookUp = useLookUpVoucher((voucher, code) => {
    if (!navigation.isFocused()) return;
    haptic('success');
    navigation.navigate('Sale', { voucher, code });
  });
  const scan = useScan('voucher', lookUp, lookUp.find);
  const { setTyped } = scan;
  useEffect(() => navigation.addListener('blur', () => setTyped('')), [navigation, setTyped]);

  const { error } = lookUp;
  const usedAt =
    failedWith(error, 'voucher_already_registered') && error.info.details?.registeredLocal;
  const refusal = usedAt ? (
    <FailureNotice
      error={error}
      detail={t('voucher.usedOn', { when: format.clock(String(usedAt)) })}
    />
  ) : undefined;
  return (
    <Screen title={t('till.title')}>
      <Scanner scan={scan} refusal={refusal} />
    </Screen>
  );
}
