import type { BusinessVoucher, OwnVoucher, VoucherStatus } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, CardFoot, Column, DiscountTag, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { BillFacts } from './bill-facts';

const TONES: Record<VoucherStatus, Tone> = {
  active: 'primary',
  registered: 'success',
  cancelled: 'neutral',
  expired: 'warning',
};

interface Props {
  voucher: OwnVoucher | BusinessVoucher;
  /** Whom the card is headed by: the party that the reader does not know already. */
  party: BusinessVoucher['customer' | 'merchant'];
  /** It may have been cancelled, so its status is not to be trusted. */
  unconfirmed?: boolean;
  onPress?(): void;
  /** The foot of a registered voucher, where that is more than its amounts. */
  children?: ReactNode;
}

/** A voucher in any list. */
export function VoucherCard({ voucher, party, unconfirmed, onPress, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, registeredLocal, createdAt } = voucher;
  const tone = unconfirmed ? 'warning' : TONES[status];
  const name = format.name(party);
  return (
    <Card tone={tone} onPress={onPress}>
      <Row>
        <Avatar {...party} name={name} />
        <Column fill gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="sm" wrap>
            <Badge
              tone={tone}
              label={t(`voucher.status.${unconfirmed ? 'unconfirmed' : status}`)}
            />
            <Text variant="caption" ink="neutral">
              {registeredLocal ? format.clock(registeredLocal) : format.shortDay(createdAt)}
            </Text>
          </Row>
        </Column>
        {status === 'active' && <DiscountTag percent={voucher.discountPercent} />}
      </Row>
      {status === 'registered' && (
        <CardFoot>{children ?? <BillFacts voucher={voucher} />}</CardFoot>
      )}
    </Card>
  );
}
