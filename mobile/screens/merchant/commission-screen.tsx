import type { Commission } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalanceText } from '@/components/commission/balance';
import { HowToPay } from '@/components/commission/how-to-pay';
import { EntryRow } from '@/components/commission/ledger-rows';
import { MonthCard } from '@/components/commission/month-card';
import { withSummary } from '@/components/commission/with-summary';
import { BarChart, Button, HeroFigure, List, Screen, SectionTitle } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { useCommission, useLedgerEntries } from '@/store/commission';
import { itemsOf } from '@/store/reads';

const MONTHS_AT_FIRST = 3;
const MONTHS_AT_A_TIME = 12;

function Balance({ commission }: { commission: Commission }): ReactNode {
  const thisMonth = commission.items.find(({ month }) => month === commission.currentMonth);
  return <HeroFigure {...useBalanceText({ ...commission, thisMonth: thisMonth?.total ?? '0' })} />;
}

function Months({ commission }: { commission: Commission }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<MerchantRoutes>();
  const { items, currency, currentMonth } = commission;
  const [wanted, setWanted] = useState(MONTHS_AT_FIRST);
  // A month with something left to pay is never folded away.
  const shown = items.filter(({ status }, index) => index < wanted || status !== 'paid');
  return (
    <>
      <BarChart
        title={t('commission.chart')}
        values={items.map(({ month, total }) => ({ month, value: Number(total) }))}
        through={currentMonth}
        formatValue={(value) => format.money(String(value), currency)}
      />
      <SectionTitle>{t('commission.months')}</SectionTitle>
      {shown.map((month) => (
        <MonthCard
          key={month.month}
          title={format.month(month.month)}
          month={month}
          currency={currency}
          onPress={() => navigation.navigate('CommissionMonth', { month: month.month })}
        />
      ))}
      {shown.length < items.length && (
        <Button
          variant="text"
          label={t('commission.earlierMonths')}
          onPress={() => setWanted(shown.length + MONTHS_AT_A_TIME)}
        />
      )}
    </>
  );
}

export function CommissionScreen(): ReactNode {
  const { t } = useTranslation();
  const summary = useCommission();
  const pages = useLedgerEntries();
  const commission = summary.data;
  const entries = commission && itemsOf(pages);
  const hasMonths = Boolean(commission?.items.length);
  return (
    <Screen title={t('commission.title')}>
      <List
        source={withSummary(pages, summary)}
        items={entries}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={
          commission && (
            <>
              <Balance commission={commission} />
              {hasMonths && <Months commission={commission} />}
              <HowToPay commission={commission} />
              {Boolean(entries?.length) && <SectionTitle>{t('commission.entries')}</SectionTitle>}
            </>
          )
        }
        empty={{
          icon: hasMonths ? 'payment' : 'noVouchers',
          title: t(hasMonths ? 'commission.noEntries' : 'customers.merchant.empty'),
          detail: t(hasMonths ? 'commission.oldestFirst' : 'commission.nothingOwed'),
        }}
      />
    </Screen>
  );
}
