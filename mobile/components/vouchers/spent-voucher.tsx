import type { OwnVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, Button, FactRow, Footer, Message } from '@/components/ui';
import { StaleLine, type Source } from '@/components/ui/load-states';
import { useFormat } from '@/i18n/format';
import { useStack, type CustomerRoutes } from '@/navigation/routes';

import { VoucherCard } from './voucher-card';

/** What became of a voucher that was used, was cancelled or ran out. */
export function SpentVoucher({
  voucher,
  source,
}: {
  voucher: OwnVoucher;
  source: Source;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const { status, currency } = voucher;
  return (
    <>
      <Body>
        {status === 'registered' ? (
          <Message
            urgent
            icon="done"
            tone="success"
            title={t('voucher.spent.saved', {
              amount: format.money(voucher.discountAmount, currency),
            })}
          />
        ) : (
          <Message
            urgent
            icon="noVouchers"
            tone="neutral"
            title={t(status === 'expired' ? 'voucher.spent.expired' : 'voucher.spent.cancelled')}
            detail={
              status === 'expired'
                ? t('voucher.validUntil', { day: format.day(voucher.expiresOn) })
                : undefined
            }
          />
        )}
        <VoucherCard voucher={voucher} party={voucher.merchant}>
          <FactRow label={t('bill.toPay')} value={format.money(voucher.amountToPay, currency)} />
        </VoucherCard>
        <StaleLine source={source} />
      </Body>
      <Footer>
        <Button
          icon="shop"
          label={t('voucher.chooseMerchant')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Directory' })}
        />
      </Footer>
    </>
  );
}
