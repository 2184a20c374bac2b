import type { Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardFoot, Column, FactRow, IconLine, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes } from '@/navigation/routes';
import { useUser } from '@/store/runtime';
import { awaitsEmail, eventsOf, partnerIn, type AgreementEvent } from '@/utils/agreements';

import { EmailRetry } from './email-retry';
import { PartnerLine } from './partner-line';
import { PartnerMarks } from './partner-marks';
import { AGREEMENT_TONES } from './tones';

interface Props {
  agreement: Agreement;
  /** A change was sent and got no reply, so the state shown may no longer hold. */
  unconfirmed: boolean;
}

export function AgreementCard({ agreement, unconfirmed }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<BusinessRoutes>();
  const { role } = useUser();
  const { id, status, partnerVouchers, partnerSaved, currency } = agreement;
  const latest = eventsOf(agreement).pop() as AgreementEvent;
  return (
    <Card tone={AGREEMENT_TONES[status]} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Agreement', { id })} style={styles.summary}>
        <PartnerLine business={partnerIn(agreement, role)}>
          <PartnerMarks
            agreement={agreement}
            state={t(`agreements.since.${latest.kind}`, { day: format.shortDay(latest.at) })}
          />
        </PartnerLine>
        {unconfirmed && (
          <IconLine icon="waiting" ink="warning">
            {t('write.unconfirmed')}
          </IconLine>
        )}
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
