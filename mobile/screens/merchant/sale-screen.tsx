import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEntry, useAmountForm } from '@/components/till/amount-entry';
import { SaleResult } from '@/components/till/sale-result';
import {
  Avatar,
  Body,
  DiscountTag,
  Column,
  Footer,
  IconLine,
  Row,
  Screen,
  Text,
  WriteButton,
} from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteResult } from '@/hooks/use-write-result';
import { useFormat } from '@/i18n/format';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { wasRefused } from '@/services/api/failure';
import { isInDoubt } from '@/store/attempts';
import { useRegisterVoucher } from '@/store/till';

function Customer({ voucher }: { voucher: BusinessVoucher }): ReactNode {
  const format = useFormat();
  return (
    <Row>
      <Avatar name={voucher.customer.name} />
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {voucher.customer.name}
        </Text>
        <Text variant="detail" ink="neutral" numberOfLines={1}>
          {format.name(voucher.accommodation)}
        </Text>
      </Column>
      <DiscountTag percent={voucher.discountPercent} />
    </Row>
  );
}

export function SaleScreen({ navigation, route }: ScreenProps<MerchantRoutes, 'Sale'>): ReactNode {
  const { t } = useTranslation();
  const { voucher, code } = route.params;
  const sale = useRegisterVoucher(voucher.id);
  const [result] = useWriteResult(sale);
  const amount = useAmountForm(voucher, sale, (purchaseAmount) =>
    sale.send({ params: { id: voucher.id }, body: { code, purchaseAmount } }, voucher),
  );
  // From Confirm on, the sale waits on Home.
  useLeaveGuard(amount.dirty && sale.status === 'idle' && !result);

  return (
    <Screen title={t('till.saleTitle')}>
      {result ? (
        <SaleResult {...result} />
      ) : (
        <>
          <Body>
            <Customer voucher={voucher} />
            {voucher.conditions && (
              <IconLine icon="info" ink="primary">
                {voucher.conditions}
              </IconLine>
            )}
            {/* The guest may have been charged this amount, so it is fixed until that is known. */}
            <AmountEntry amount={amount} voucher={voucher} locked={isInDoubt(sale)} />
          </Body>
          <Footer>
            {wasRefused(amount.state.error) ? (
              <WriteButton
                write={sale}
                icon="scan"
                label={t('till.scanNext')}
                onPress={() => navigation.popTo('ScanVoucher')}
              />
            ) : (
              <WriteButton write={amount.state} label={t('till.confirm')} onPress={amount.submit} />
            )}
          </Footer>
        </>
      )}
    </Screen>
  );
}
