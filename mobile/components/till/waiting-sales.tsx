import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitingCard } from '@/components/home/waiting-card';
import { useFormat } from '@/i18n/format';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { useWaitingSales } from '@/store/till';

export function WaitingSales(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<MerchantRoutes>();
  const sales = useWaitingSales();
  return sales.attempts.map(({ subject, context: voucher, request: { body }, reply }) => {
    const amount = format.money(
      reply?.amountToPay ?? String(body.purchaseAmount),
      voucher.currency,
    );
    return (
      <WaitingCard
        key={subject}
        kind="sale"
        write={sales.of(subject)}
        lines={[voucher.customer.name, `${t(reply ? 'bill.toPay' : 'bill.purchase')} ${amount}`]}
        onOpen={() => navigation.navigate('Sale', { voucher, code: body.code })}
      />
    );
  });
}
