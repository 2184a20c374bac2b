import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, Button, Footer, Notice } from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useStack, type MerchantRoutes } from '@/navigation/routes';

import { AmountDue } from './amount-due';
import { Correction } from './correction';

interface Props {
  voucher: BusinessVoucher;
  onCorrected(voucher: BusinessVoucher): void;
}

/** The server's word on a sale. It stays until the cashier moves on. */
export function SaleResult({ voucher, onCorrected }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<MerchantRoutes>();
  return (
    <>
      <Body>
        <Notice urgent tone="success" icon="done" title={t('till.registered')} />
        <AmountDue voucher={voucher} confirmed />
        <Correction voucher={voucher} onCorrected={onCorrected} />
        <VoucherCard voucher={voucher} party={voucher.customer} />
      </Body>
      <Footer>
        <Button icon="scan" label={t('till.scanNext')} onPress={navigation.goBack} />
        <Button
          variant="text"
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </Footer>
    </>
  );
}
