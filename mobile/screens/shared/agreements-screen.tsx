import type { AgreementStatus, BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementCard } from '@/components/agreements/agreement-card';
import { AGREEMENT_TONES } from '@/components/agreements/tones';
import { Badge, Button, List, Row, Screen, SearchBox, TabHeader, Text } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { itemsOf, usePages } from '@/store/reads';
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
  const navigation = useStack<AccommodationRoutes>();
  const role = useUser().role as BusinessRole;
  const search = useSearch();
  const agreements = usePages('listAgreements', { query: { q: search.q } });
  const counts = agreements.data?.pages[0]?.counts;

  return (
    <Screen>
      <TabHeader title={t('agreements.title')}>
        {role === 'accommodation' && (
          <Button
            compact
            label={t('invite.title')}
            onPress={() => navigation.navigate('InviteMerchant')}
          />
        )}
      </TabHeader>
      <SearchBox label={t('directory.search')} search={search} />
      <List
        source={agreements}
        items={itemsOf(agreements)}
        renderItem={(agreement, previous) => (
          <>
            {agreement.status !== previous?.status && (
              <GroupTitle status={agreement.status} count={counts?.[agreement.status]} />
            )}
            <AgreementCard agreement={agreement} />
          </>
        )}
        filters={[search.q]}
        empty={{
          icon: 'noAgreements',
          title: t(`agreements.${role}.empty`),
          detail: t(`agreements.${role}.emptyHint`),
        }}
      />
    </Screen>
  );
}
