import { displayEmail } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestSources } from '@/components/commission/guest-sources';
import { SaleRow } from '@/components/commission/ledger-rows';
import { MonthCard } from '@/components/commission/month-card';
import { withSummary } from '@/components/commission/with-summary';
import { List, Screen, SectionTitle, toast, WriteButton } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { MerchantRoutes, ScreenProps } from '@/navigation/routes';
import { useCommissionVouchers, useEmailStatement, useStatement } from '@/store/commission';
import { itemsOf } from '@/store/reads';
import { useUser } from '@/store/runtime';

function EmailStatement({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const email = displayEmail(useUser().email);
  const write = useEmailStatement(month, () => toast(t('commission.statementSent', { email })));
  return (
    <WriteButton
      write={write}
      variant="outline"
      icon="mail"
      label={t('commission.emailStatement')}
      onPress={() => write.send({ body: { month } })}
    />
  );
}

export function CommissionMonthScreen({
  route,
}: ScreenProps<MerchantRoutes, 'CommissionMonth'>): ReactNode {
  const { t } = useTranslation();
  const { month } = route.params;
  const summary = useStatement(month);
  const pages = useCommissionVouchers(month);
  const statement = summary.data;
  return (
    <Screen title={useFormat().month(month)}>
      <List
        source={withSummary(pages, summary)}
        items={statement && itemsOf(pages)}
        renderItem={(sale) => <SaleRow sale={sale} />}
        header={
          statement &&
          statement.voucherCount > 0 && (
            <>
              <MonthCard
                title={t('commission.title')}
                month={statement}
                currency={statement.currency}
              />
              <EmailStatement month={month} />
              <GuestSources sources={statement.accommodations} />
              <SectionTitle>{t('commission.vouchers')}</SectionTitle>
            </>
          )
        }
        empty={{ icon: 'noVouchers', title: t('customers.merchant.empty') }}
      />
    </Screen>
  );
}
