import { isOpenAgreement, type AgreementDetail, type BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AgreementActions } from '@/components/agreements/agreement-actions';
import { AgreementRate } from '@/components/agreements/agreement-rate';
import { AgreementResults } from '@/components/agreements/agreement-results';
import { EmailRetry } from '@/components/agreements/email-retry';
import { PartnerLine } from '@/components/agreements/partner-line';
import { PartnerMarks } from '@/components/agreements/partner-marks';
import { Timeline } from '@/components/agreements/timeline';
import { AGREEMENT_TONES } from '@/components/agreements/tones';
import { ReportButton } from '@/components/support/report-button';
import {
  Card,
  CardFoot,
  Cover,
  IconLine,
  LoadedBody,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes, type ScreenProps } from '@/navigation/routes';
import { useAgreement } from '@/store/agreements';
import { useUser } from '@/store/runtime';
import { awaitsEmail, partnerIn } from '@/utils/agreements';

interface Props {
  agreement: AgreementDetail;
  role: BusinessRole;
}

function Partner({ agreement, role }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<BusinessRoutes>();
  const partner = partnerIn(agreement, role);
  const { status, partnerDescription } = agreement;
  // An invitation needs the room for the rate and the message.
  const pictured = status === 'active';
  return (
    <Card
      tone={pictured ? undefined : AGREEMENT_TONES[status]}
      onPress={
        partner.closed ? undefined : () => navigation.navigate('Business', { id: partner.id })
      }
    >
      {pictured && <Cover business={partner} style={styles.cover} />}
      <PartnerLine business={partner}>
        <PartnerMarks agreement={agreement} state={t(`agreements.status.${status}`)} />
      </PartnerLine>
      {!partner.closed && (
        <CardFoot>
          <IconLine icon="place" numberOfLines={2}>
            {format.address(partner)}
          </IconLine>
          {partnerDescription !== '' && (
            <Text variant="detail" numberOfLines={3}>
              {partnerDescription}
            </Text>
          )}
        </CardFoot>
      )}
    </Card>
  );
}

function Details({ agreement, role }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, status, message } = agreement;
  const partner = partnerIn(agreement, role);
  const note = message && (
    <>
      <SectionTitle>{t(`agreements.${role}.message`)}</SectionTitle>
      <Card>
        <Text selectable>{message}</Text>
      </Card>
    </>
  );
  return (
    <>
      <Partner agreement={agreement} role={role} />
      {status === 'active' && !partner.active && (
        <Notice
          tone="warning"
          icon="alert"
          title={t('agreements.suspended', { name: partner.name })}
          detail={t('agreements.suspendedHint')}
        />
      )}
      {awaitsEmail(agreement, role) && <EmailRetry agreement={agreement} />}
      {isOpenAgreement(status) && <AgreementRate agreement={agreement} />}
      {status === 'pending' && note}
      <AgreementResults agreement={agreement} />
      {status !== 'pending' && note}
      <SectionTitle>{t('agreements.timeline')}</SectionTitle>
      <Timeline agreement={agreement} />
      {role === 'merchant' && !partner.closed && (
        <ReportButton businessId={partner.id} agreementId={id} />
      )}
    </>
  );
}

export function AgreementScreen({ route }: ScreenProps<BusinessRoutes, 'Agreement'>): ReactNode {
  const { t } = useTranslation();
  const role = useUser().role as BusinessRole;
  const query = useAgreement(route.params.id);
  return (
    <Screen title={t('agreements.one')}>
      <LoadedBody query={query}>
        {(agreement) => <Details agreement={agreement} role={role} />}
      </LoadedBody>
      {query.data && <AgreementActions agreement={query.data} role={role} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 132, margin: -space.lg, marginBottom: 0 },
});
