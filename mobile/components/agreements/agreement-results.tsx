import type { AgreementDetail } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, IconLine, StatTiles } from '@/components/ui';
import { useFormat } from '@/i18n/format';

/** What the partnership has brought, under this agreement and earlier ones. */
export function AgreementResults({ agreement }: { agreement: AgreementDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, partnerVouchers, partnerSaved, currency, months, currentMonth } = agreement;
  if (status !== 'active' && partnerVouchers === 0) return null;

  const earlier = partnerVouchers - agreement.vouchersRegistered;
  const lastUsed = months[months.length - 1]?.month;
  return (
    <>
      <StatTiles
        stats={[
          {
            icon: 'voucher',
            tone: 'primary',
            label: t('agreements.vouchersRegistered'),
            value: partnerVouchers,
          },
          {
            icon: 'wallet',
            tone: 'success',
            label: t('agreements.guestsSaved'),
            value: format.money(partnerSaved, currency),
          },
        ]}
      />
      {earlier > 0 && (
        <IconLine icon="history">{t('agreements.includesEarlier', { count: earlier })}</IconLine>
      )}
      {lastUsed && (
        <BarChart
          title={t('agreements.byMonth')}
          values={months.map(({ month, voucherCount }) => ({ month, value: voucherCount }))}
          through={status === 'active' ? currentMonth : lastUsed}
          formatValue={String}
        />
      )}
    </>
  );
}
