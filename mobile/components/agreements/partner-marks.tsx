import { isOpenAgreement, type Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, DiscountTag, Row, Text, VerifiedBadge } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/store/runtime';
import { partnerIn } from '@/utils/agreements';

import { AGREEMENT_TONES } from './tones';

interface Props {
  agreement: Agreement;
  /** The agreement's state, in words. */
  state: string;
}

/** What goes under the other party's name: what it is, and whatever bears on dealing with it. */
export function PartnerMarks({ agreement, state }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { status, blocked } = agreement;
  const partner = partnerIn(agreement, role);
  const { city, discountPercent, active, closed, closedUntil, verified } = partner;
  const isMerchant = role === 'merchant';
  return (
    <Column gap="xs">
      {!closed && <Text variant="detail" ink="neutral">{`${format.kind(partner)} · ${city}`}</Text>}
      <Row gap="xs" wrap>
        {discountPercent !== null && isOpenAgreement(status) && (
          <DiscountTag percent={discountPercent} unavailable={!active || closedUntil !== null} />
        )}
        <Badge tone={AGREEMENT_TONES[status]} label={state} />
        {isMerchant && status === 'pending' && !verified && <VerifiedBadge verified={false} />}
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
    </Column>
  );
}
