import type { BusinessVoucher } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEntry, useAmountForm } from '@/components/till/amount-entry';
import { SaleResult } from '@/components/till/sale-result';
import {
  Avatar,
  Body,
  Button,
  Column,
  FailureNotice,
  Footer,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useFormat } from '@/i18n/format';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { wasRefused } from '@/services/api/failure';
import { haptic } from '@/services/haptics';
import { useWrite } from '@/store/writes';

function Bearer({ voucher }: { voucher: BusinessVoucher }): ReactNode {
  const { t } = useTranslation();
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
      <Text variant="title" ink="primary">
        {t('common.minusPercent', { percent: voucher.discountPercent })}
      </Text>
    </Row>
  );
}

export function SaleScreen({ navigation, route }: ScreenProps<MerchantRoutes, 'Sale'>): ReactNode {
  const { t } = useTranslation();
  const { voucher, code } = route.params;
  const [registered, setRegistered] = useState<BusinessVoucher>();
  const { mutateAsync: register, unconfirmed } = useWrite('registerVoucher', (reply) => {
    haptic('success');
    setRegistered(reply);
  });
  const amount = useAmountForm((purchaseAmount) =>
    register({ params: { id: voucher.id }, body: { code, purchaseAmount } }),
  );
  const undecided = !registered && (unconfirmed || amount.saving);
  useLeaveGuard(undecided);

  if (registered) {
    return (
      <Screen title={t('till.saleTitle')}>
        <SaleResult voucher={registered} onCorrected={setRegistered} />
      </Screen>
    );
  }

  return (
    <Screen title={t('till.saleTitle')}>
      <Body>
        <Bearer voucher={voucher} />
        {/* A retry must be the very same request, so the amount is fixed until the server answers. */}
        <AmountEntry amount={amount} voucher={voucher} locked={undecided} />
      </Body>
      <Footer>
        {unconfirmed ? (
          <Notice
            urgent
            tone="warning"
            icon="offline"
            title={t('till.unconfirmed')}
            detail={t('till.unconfirmedHint')}
          />
        ) : (
          <FailureNotice error={amount.failure} />
        )}
        {wasRefused(amount.failure) ? (
          <Button icon="scan" label={t('till.scanNext')} onPress={navigation.goBack} />
        ) : (
          <Button
            label={t(unconfirmed ? 'till.retry' : 'till.confirm')}
            busy={amount.saving}
            onPress={amount.submit}
          />
        )}
      </Footer>
    </Screen>
  );
}
