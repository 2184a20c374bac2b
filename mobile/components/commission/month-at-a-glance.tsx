import type { MerchantHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, HeroCard, HeroFigure, Icon, IconPlate, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type MerchantRoutes } from '@/navigation/routes';

import { useBalanceText } from './balance';

/** The top of a merchant's Home: what this month has brought, then what is owed. */
export function MonthAtAGlance({ home }: { home: MerchantHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<MerchantRoutes>();
  const { label, figure, note } = useBalanceText({ ...home, thisMonth: home.commissionOwed });
  const vouchers = t('home.vouchersThisMonth', { count: home.vouchersThisMonth });
  // A Home stored by release 1.0.0 has vouchers and no sales, until it is read again.
  const salesKnown = home.vouchersThisMonth === 0 || Number(home.salesThisMonth) > 0;
  return (
    <>
      {salesKnown ? (
        <HeroFigure
          label={t('commission.brought')}
          figure={format.money(home.salesThisMonth, home.currency)}
          note={vouchers}
          onPress={() => navigation.navigate('CommissionMonth', { month: home.month })}
        />
      ) : (
        <HeroCard>
          <Text variant="heading" ink="inverse">
            {vouchers}
          </Text>
        </HeroCard>
      )}
      <Card onPress={() => navigation.navigate('Commission')}>
        <Row>
          <IconPlate name="wallet" tone={Number(home.balance) > 0 ? 'primary' : 'success'} />
          <Column fill>
            <Text variant="label">{label}</Text>
            <Text variant="heading">{figure}</Text>
            <Text variant="caption" ink="neutral">
              {note}
            </Text>
          </Column>
          <Icon name="forward" size={18} />
        </Row>
      </Card>
    </>
  );
}
