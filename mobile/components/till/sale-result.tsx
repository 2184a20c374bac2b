import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, Button, Footer, Notice } from '@/components/ui';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { isInDoubt } from '@/store/attempts';
import { useCorrectAmount, useSale } from '@/store/till';

import { AmountDue } from './amount-due';
import { SaleCard } from './sale-card';

interface Props {
  reply: BusinessVoucher;
  wasUnconfirmed?: boolean;
}

/** The server's word on a sale. It stays until the cashier moves on. */
export function SaleResult({ reply, wasUnconfirmed }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<MerchantRoutes>();
  const sale = useSale(reply);
  const inDoubt = isInDoubt(useCorrectAmount(sale.id));
  return (
    <>
      <Body>
        <Notice
          urgent
          tone="success"
          icon="done"
          title={t('till.registered')}
          detail={wasUnconfirmed ? t('waiting.sale.done') : undefined}
        />
        {!inDoubt && <AmountDue voucher={sale} confirmed />}
        <SaleCard sale={sale} />
      </Body>
      <Footer>
        <Button
          icon="scan"
          label={t('till.scanNext')}
          onPress={() => navigation.popTo('ScanVoucher')}
        />
        <Button
          variant="text"
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </Footer>
    </>
  );
}
