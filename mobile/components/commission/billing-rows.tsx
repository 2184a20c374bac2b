import { can, type MerchantHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useStack, type MerchantRoutes } from '@/navigation/routes';
import { useUser } from '@/store/runtime';

/** In Profile, for those who have billing details to manage. */
export function BillingRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<MerchantRoutes>();
  if (!can(useUser(), 'manageBilling')) return null;
  return (
    <MenuRow
      icon="billing"
      title={t('billing.title')}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}

/** On Home, once an agreement can lead to an invoice. */
export function BillingPrompt({ home }: { home: MerchantHome }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<MerchantRoutes>();
  if (home.hasBillingDetails || home.agreements.active === 0) return null;
  return (
    <MenuRow
      icon="billing"
      tone="warning"
      title={t('billing.prompt')}
      detail={t('billing.promptDetail')}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
