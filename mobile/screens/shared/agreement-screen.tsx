import type { AgreementDetail, BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementActions } from '@/components/agreements/agreement-actions';
import { EmailRetry } from '@/components/agreements/email-retry';
import { Timeline } from '@/components/agreements/timeline';
import { AGREEMENT_TONES } from '@/components/agreements/tones';
import { BusinessHeading } from '@/components/businesses/business-heading';
import { CommissionRate } from '@/components/till/commission-rate';
import {
  Badge,
  Card,
  CardFoot,
  IconLine,
  LoadedBody,
  Row,
  Screen,
  SectionTitle,
  StatTiles,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/reads';
import { useUser } from '@/store/runtime';
import { needsResending, partnerIn } from '@/utils/agreements';

function Details({ agreement }: { agreement: AgreementDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<BusinessRoutes>();
  const role = useUser().role as BusinessRole;
  const partner = partnerIn(agreement, role);
  const {
    id,
    status,
    message,
    currency,
    commissionPerVoucher,
    partnerDescription,
    vouchersRegistered,
  } = agreement;
  const isOpen = status === 'pending' || status === 'active';

  return (
    <>
      <Card
        tone={AGREEMENT_TONES[status]}
        onPress={
          partner.closed ? undefined : () => navigation.navigate('Business', { id: partner.id })
        }
      >
        <BusinessHeading business={partner}>
          <Row>
            <Badge tone={AGREEMENT_TONES[status]} label={t(`agreements.status.${status}`)} />
          </Row>
        </BusinessHeading>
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
      {needsResending(agreement, role) && <EmailRetry agreementId={id} />}
      {isOpen && commissionPerVoucher && (
        <CommissionRate rate={commissionPerVoucher} currency={currency} />
      )}
      {(status === 'active' || vouchersRegistered > 0) && (
        <StatTiles
          stats={[
            {
              icon: 'voucher',
              tone: 'primary',
              label: t('agreements.vouchersRegistered'),
              value: vouchersRegistered,
            },
            {
              icon: 'wallet',
              tone: 'success',
              label: t('agreements.guestsSaved'),
              value: format.money(agreement.saved, currency),
            },
          ]}
        />
      )}
      {message && (
        <>
          <SectionTitle>{t(`agreements.${role}.message`)}</SectionTitle>
          <Card>
            <Text selectable>{message}</Text>
          </Card>
        </>
      )}
      <SectionTitle>{t('agreements.timeline')}</SectionTitle>
      <Timeline agreement={agreement} />
    </>
  );
}

export function AgreementScreen({ route }: ScreenProps<BusinessRoutes, 'Agreement'>): ReactNode {
  const { t } = useTranslation();
  const query = useRead('getAgreement', { params: route.params });
  return (
    <Screen title={t('agreements.one')}>
      <LoadedBody query={query}>{(agreement) => <Details agreement={agreement} />}</LoadedBody>
      {query.data && <AgreementActions agreement={query.data} />}
    </Screen>
  );
}
