import type { Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardFoot, Column, FactRow, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes } from '@/navigation/routes';
import { useUser } from '@/store/runtime';
import { awaitsEmail, eventsOf, type AgreementEvent } from '@/utils/agreements';

import { EmailRetry } from './email-retry';
import { PartnerHeading } from './partner-heading';
import { AGREEMENT_TONES } from './tones';

export function AgreementCard({ agreement }: { agreement: Agreement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<BusinessRoutes>();
  const { role } = useUser();
  const { id, status, partnerVouchers, partnerSaved, currency } = agreement;
  const latest = eventsOf(agreement).pop() as AgreementEvent;
  return (
    <Card tone={AGREEMENT_TONES[status]} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Agreement', { id })} style={styles.summary}>
        <PartnerHeading
          agreement={agreement}
          state={t(`agreements.since.${latest.kind}`, { day: format.shortDay(latest.at) })}
        />
        {(status === 'active' || partnerVouchers > 0) && (
          <CardFoot>
            <FactRow label={t('agreements.vouchersRegistered')} value={String(partnerVouchers)} />
            <FactRow
              label={t('agreements.guestsSaved')}
              value={format.money(partnerSaved, currency)}
              ink="success"
            />
          </CardFoot>
        )}
      </Touchable>
      {awaitsEmail(agreement, role) && (
        <Column gap="sm" style={styles.retry}>
          <EmailRetry key={id} agreement={agreement} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: space.md, padding: space.lg },
  retry: { padding: space.lg, paddingTop: 0 },
});
