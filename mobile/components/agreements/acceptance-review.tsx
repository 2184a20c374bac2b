import { validateAcceptance, type Agreement } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AwaitingBody,
  Button,
  CheckRow,
  Column,
  Footer,
  List,
  Row,
  Text,
  VerifiedBadge,
} from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useAgreement, usePendingAgreements } from '@/store/agreements';

import { AgreementRate } from './agreement-rate';
import { PartnerLine } from './partner-line';

function Host({ invitation }: { invitation: Agreement }): ReactNode {
  const format = useFormat();
  const { accommodation: host, message } = invitation;
  const obstacle = validateAcceptance(invitation);
  return (
    <Column gap="sm">
      <PartnerLine business={host}>
        <Text variant="detail" ink="neutral">
          {format.address(host)}
        </Text>
        {!host.verified && (
          <Row>
            <VerifiedBadge verified={false} />
          </Row>
        )}
      </PartnerLine>
      {message && <Text variant="detail">{message}</Text>}
      {obstacle && (
        <Text variant="detail" ink="failure">
          {errorText(obstacle)}
        </Text>
      )}
    </Column>
  );
}

/** Who is asking, and at what rate. Each host is ticked until the merchant leaves it out. */
export function AcceptanceReview({ onAccept }: { onAccept(chosen: Agreement[]): void }): ReactNode {
  const { t } = useTranslation();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const source = usePendingAgreements();
  const invitations = source.data?.items ?? [];
  // The rate is the same for all, so any one agreement's detail gives it.
  const terms = useAgreement(invitations[0]?.id);
  if (!source.data) return <AwaitingBody source={source} />;
  if (invitations.length > 0 && !terms.data) return <AwaitingBody source={terms} />;

  const chosen = invitations.filter(
    (each) => !leftOut.includes(each.id) && !validateAcceptance(each),
  );
  const toggle = (id: string): void =>
    setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]);
  return (
    <>
      <List
        source={source}
        items={invitations}
        header={terms.data && <AgreementRate agreement={terms.data} />}
        renderItem={(invitation) => (
          <CheckRow
            checked={chosen.includes(invitation)}
            disabled={validateAcceptance(invitation) !== null}
            onPress={() => toggle(invitation.id)}
          >
            <Host invitation={invitation} />
          </CheckRow>
        )}
        empty={{ icon: 'noAgreements', title: t('agreements.none.pending') }}
      />
      <Footer>
        <Button
          icon="done"
          label={t('agreements.acceptSome', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={() => onAccept(chosen)}
        />
      </Footer>
    </>
  );
}
