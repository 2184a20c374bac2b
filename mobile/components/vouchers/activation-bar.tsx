import type { Listing } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice, WriteButton } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useHome } from '@/store/home';
import { SCAN_POLL_MS } from '@/store/reads';
import { useActivateVoucher, useUnconfirmedChange } from '@/store/vouchers';

import { UnconfirmedChange } from './unconfirmed-change';

/** Activate, switch or show the voucher at a merchant, or say why there can be none. */
export function ActivationBar({ merchant }: { merchant: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const [toReplace, setToReplace] = useState<string>();
  const stored = useHome<'customer'>(toReplace ? SCAN_POLL_MS : undefined).data?.activeVoucher;
  const active = stored?.status === 'active' ? stored : undefined;
  const show = ({ id }: { id: string }): void => navigation.navigate('Voucher', { id });
  // Late news of an activation from an earlier visit must not move the guest off this page.
  const [tapped, setTapped] = useState(false);
  const activation = useActivateVoucher((voucher) => {
    if (tapped && navigation.isFocused()) show(voucher);
  });
  const change = useUnconfirmedChange();

  const activate = async (replacesVoucherId?: string): Promise<void> => {
    setTapped(true);
    const discountPercent = merchant.discountPercent ?? undefined;
    const { error } = await activation.send(
      { body: { merchantId: merchant.id, discountPercent, replacesVoucherId } },
      { merchantName: merchant.name },
    );
    // The server is asked first, so the question names the voucher that is really active.
    if (failedWith(error, 'another_voucher_active'))
      setToReplace(String(error.info.details?.voucherId));
  };

  if (active?.merchantId === merchant.id && change?.cancelledId !== active.id) {
    return <Button icon="qr" label={t('voucher.show')} onPress={() => show(active)} />;
  }

  const asking = active !== undefined && active.id === toReplace;
  const button = { icon: 'voucher', label: t('voucher.activate'), onPress: activate } as const;
  return (
    <>
      {merchant.activationRefusal && (
        <Notice tone="warning" icon="info" title={errorText(merchant.activationRefusal)} />
      )}
      {asking || !merchant.canActivate ? (
        <Button {...button} disabled />
      ) : change ? (
        <UnconfirmedChange change={change} />
      ) : (
        <WriteButton {...button} write={activation} />
      )}
      {asking && (
        <ConfirmDialog
          icon="voucher"
          tone="primary"
          title={t('voucher.switchQuestion', { merchant: active.merchant.name })}
          message={t('voucher.switchExplanation')}
          confirmLabel={t('voucher.switch')}
          cancelLabel={t('voucher.keep')}
          write={activation}
          onConfirm={() => activate(active.id)}
          onClose={() => setToReplace(undefined)}
        />
      )}
    </>
  );
}
