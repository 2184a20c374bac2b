import { isOpenAgreement, type Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessHeading } from '@/components/businesses/business-heading';
import { Badge, Row, VerifiedBadge } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/store/runtime';
import { partnerIn } from '@/utils/agreements';

import { AGREEMENT_TONES } from './tones';

interface Props {
  agreement: Agreement;
  /** The agreement's state, in words. */
  state: string;
}

/** The other party of an agreement, and whatever bears on dealing with it. */
export function PartnerHeading({ agreement, state }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { status, blocked } = agreement;
  const partner = partnerIn(agreement, role);
  const { active, closed, closedUntil, verified } = partner;
  const isMerchant = role === 'merchant';
  return (
    <>
      <BusinessHeading business={partner} />
      <Row gap="xs" wrap>
        <Badge tone={AGREEMENT_TONES[status]} label={state} />
        {isMerchant && isOpenAgreement(status) && <VerifiedBadge verified={verified} />}
        {isMerchant && blocked && (
          <Badge tone="danger" icon="block" label={t('agreements.blocked')} />
        )}
        {!active && !closed && (
          <Badge tone="failure" icon="alert" label={t('agreements.unavailable')} />
        )}
        {active && closedUntil && (
          <Badge
            tone="warning"
            icon="closed"
            label={t('agreements.closedUntil', { day: format.shortDay(closedUntil) })}
          />
        )}
      </Row>
    </>
  );
}
