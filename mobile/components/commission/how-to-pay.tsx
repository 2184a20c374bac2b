import type { Commission } from '@ospiva/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommissionRate } from '@/components/till/commission-rate';
import { Button, Card, SectionTitle, Text, toast } from '@/components/ui';

export function HowToPay({ commission }: { commission: Commission }): ReactNode {
  const { t } = useTranslation();
  const { howToPay, commissionPerVoucher, currency, taxNote } = commission;

  async function copy(text: string): Promise<void> {
    if (await setStringAsync(text)) toast(t('commission.copied'));
  }

  return (
    <>
      <SectionTitle>{t('commission.howToPay')}</SectionTitle>
      <CommissionRate rate={commissionPerVoucher} currency={currency} taxNote={taxNote} />
      {howToPay && (
        <Card>
          <Text selectable>{howToPay}</Text>
          <Button
            compact
            variant="outline"
            icon="copy"
            label={t('commission.copy')}
            onPress={() => copy(howToPay)}
          />
        </Card>
      )}
    </>
  );
}
