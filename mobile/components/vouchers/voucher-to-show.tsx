import type { OwnVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessHeading } from '@/components/businesses/business-heading';
import { QrPanel } from '@/components/qr/qr-panel';
import { Body, Button, Card, IconLine, toast, useConfirm } from '@/components/ui';
import { StaleLine, type Source } from '@/components/ui/load-states';
import { useFormat } from '@/i18n/format';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useCancelVoucher } from '@/store/vouchers';

/** An active voucher, ready for the till. */
export function VoucherToShow({
  voucher,
  source,
}: {
  voucher: OwnVoucher;
  source: Source;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const confirm = useConfirm();
  const cancellation = useCancelVoucher();
  const { id, code, merchant, expiresOn } = voucher;

  const askToCancel = (): void =>
    confirm({
      title: t('voucher.cancelQuestion', { merchant: merchant.name }),
      message: t('voucher.cancelExplanation'),
      confirmLabel: t('voucher.cancel'),
      cancelLabel: t('voucher.keep'),
      async action() {
        await cancellation.mutateAsync({ params: { id } });
        toast(t('voucher.spent.cancelled'));
        navigation.popTo('Tabs', { screen: 'Directory' });
      },
    });

  return (
    <Body>
      <BusinessHeading business={{ ...merchant, discountPercent: voucher.discountPercent }} />
      <QrPanel code={code} label={t('voucher.qr')} />
      <StaleLine source={source} />
      <Card>
        <IconLine icon="scan" ink="plain">
          {t('voucher.hint')}
        </IconLine>
        <IconLine icon="waiting">
          {t('voucher.validUntil', { day: format.day(expiresOn) })}
        </IconLine>
        <IconLine icon="place">{format.address(merchant)}</IconLine>
      </Card>
      <Button variant="text" tone="danger" label={t('voucher.cancel')} onPress={askToCancel} />
    </Body>
  );
}
