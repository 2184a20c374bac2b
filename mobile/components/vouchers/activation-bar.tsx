import type { Listing } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Notice, useConfirm } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useKnownHome } from '@/store/home';
import { useActivateVoucher } from '@/store/vouchers';

/** Activate, switch or show the voucher at a merchant, or say why there can be none. */
export function ActivationBar({ merchant }: { merchant: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const confirm = useConfirm();
  const held = useKnownHome<'customer'>()?.activeVoucher;
  const show = ({ id }: { id: string }): void => navigation.navigate('Voucher', { id });
  const activation = useActivateVoucher(show);
  const switching = useActivateVoucher(show);

  if (held?.merchantId === merchant.id) {
    return <Button icon="qr" label={t('voucher.show')} onPress={() => show(held)} />;
  }

  // The server is asked first, so the question names the voucher that is really active.
  const offerSwitch = (error: Error): void => {
    if (!failedWith(error, 'another_voucher_active')) return;
    const { merchant: other, voucherId } = error.info.details ?? {};
    activation.reset();
    confirm({
      icon: 'voucher',
      tone: 'primary',
      title: t('voucher.switchQuestion', { merchant: other }),
      message: t('voucher.switchExplanation'),
      confirmLabel: t('voucher.switch'),
      cancelLabel: t('voucher.keep'),
      action: () =>
        switching.mutateAsync({
          body: { merchantId: merchant.id, replacesVoucherId: String(voucherId) },
        }),
    });
  };

  return (
    <>
      {merchant.activationRefusal && (
        <Notice tone="warning" icon="info" title={errorText(merchant.activationRefusal)} />
      )}
      {merchant.canActivate && <FailureNotice error={activation.error} />}
      <Button
        icon="voucher"
        label={t('voucher.activate')}
        disabled={!merchant.canActivate}
        busy={activation.isPending}
        onPress={() =>
          activation.mutate({ body: { merchantId: merchant.id } }, { onError: offerSwitch })
        }
      />
    </>
  );
}
