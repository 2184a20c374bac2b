import type { OwnVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, Button, Footer, Message } from '@/components/ui';
import { StaleLine, type Source } from '@/components/ui/load-states';
import { useFormat } from '@/i18n/format';
import { useOpenTab } from '@/navigation/use-open-tab';

import { VoucherCard } from './voucher-card';

/** What became of a voucher that was used, was cancelled or ran out. */
export function InactiveVoucher({
  voucher,
  source,
}: {
  voucher: OwnVoucher;
  source: Source;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const { status, currency } = voucher;
  return (
    <>
      <Body>
        {status === 'registered' ? (
          <Message
            urgent
            icon="done"
            tone="success"
            title={t('voucher.saved', {
              amount: format.money(voucher.discountAmount, currency),
            })}
          />
        ) : (
          <Message
            urgent
            icon="noVouchers"
            tone="neutral"
            title={t(status === 'expired' ? 'voucher.expired' : 'voucher.cancelled')}
            detail={
              status === 'expired'
                ? t('voucher.validUntil', { day: format.day(voucher.expiresOn) })
                : undefined
            }
          />
        )}
        <VoucherCard voucher={voucher} party={voucher.merchant} />
        <StaleLine source={source} />
      </Body>
      <Footer>
        <Button
          icon="shop"
          label={t('voucher.chooseMerchant')}
          onPress={() => openTab('Directory')}
        />
      </Footer>
    </>
  );
}
