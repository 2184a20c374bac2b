import { AGREEMENT_STATUSES, type AgreementStatus, type BusinessRole } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementCard } from '@/components/agreements/agreement-card';
import { AGREEMENT_TONES } from '@/components/agreements/tones';
import {
  Badge,
  Button,
  Chip,
  ChipStrip,
  List,
  MenuRow,
  Row,
  Screen,
  SearchBox,
  TabHeader,
  Text,
} from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useStack, type BusinessRoutes } from '@/navigation/routes';
import { useAgreementMoves, useAgreements } from '@/store/agreements';
import { isUnconfirmed } from '@/store/attempts';
import { itemsOf } from '@/store/reads';
import { useUser } from '@/store/runtime';

function GroupTitle({ status, count }: { status: AgreementStatus; count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" accessible role="heading">
      <Text variant="strong">{t(`agreements.groups.${status}`)}</Text>
      <Badge tone={AGREEMENT_TONES[status]} label={String(count)} />
    </Row>
  );
}

export function AgreementsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<BusinessRoutes>();
  const role = useUser().role as BusinessRole;
  const search = useSearch();
  const [byUse, setByUse] = useState(false);
  const [status, setStatus] = useState<AgreementStatus>();
  const order = byUse ? 'use' : 'state';
  const agreements = useAgreements({ q: search.q, status, order });
  const counts = agreements.data?.pages[0]?.counts;
  const moves = useAgreementMoves();
  const unsent = role === 'accommodation' && !search.q ? (counts?.unsent ?? 0) : 0;
  const states = AGREEMENT_STATUSES.filter((each) => each === status || counts?.[each]);
  const hasNone = counts && states.length === 0 && !search.q && !agreements.isPlaceholderData;

  return (
    <Screen>
      <TabHeader title={t('agreements.title')}>
        {role === 'accommodation' && (
          <Button
            compact
            label={t('invite.short')}
            aria-label={t('invite.title')}
            onPress={() => navigation.navigate('InviteMerchant')}
          />
        )}
        {role === 'merchant' && !search.q && (counts?.pending ?? 0) > 1 && (
          <Button
            compact
            label={t('agreements.acceptAll')}
            onPress={() => navigation.navigate('AcceptAll')}
          />
        )}
      </TabHeader>
      {!hasNone && (
        <>
          <SearchBox label={t('agreements.search')} search={search} />
          <ChipStrip>
            <Chip
              icon="sort"
              label={t('agreements.mostUsed')}
              selected={byUse}
              onPress={() => setByUse(!byUse)}
            />
            {states.map((each) => (
              <Chip
                key={each}
                label={t(`agreements.groups.${each}`)}
                selected={each === status}
                onPress={() => setStatus(each === status ? undefined : each)}
              />
            ))}
          </ChipStrip>
        </>
      )}
      <List
        source={agreements}
        items={itemsOf(agreements)}
        header={
          unsent > 1 && (
            <MenuRow
              icon="mail"
              tone="failure"
              title={t('home.unsentEmails', { count: unsent })}
              detail={t('agreements.retryAll')}
              onPress={() => navigation.navigate('UnsentEmails')}
            />
          )
        }
        renderItem={(agreement, previous) => (
          <>
            {agreement.status !== previous?.status && (
              <GroupTitle status={agreement.status} count={counts?.[agreement.status]} />
            )}
            <AgreementCard
              agreement={agreement}
              unconfirmed={isUnconfirmed(moves.of(agreement.id))}
            />
          </>
        )}
        search={search.q}
        filters={[status, order]}
        empty={
          status
            ? { icon: 'noAgreements', title: t(`agreements.none.${status}`) }
            : {
                icon: 'noAgreements',
                title: t(`agreements.${role}.empty`),
                detail: t(`agreements.${role}.emptyHint`),
              }
        }
      />
    </Screen>
  );
}
