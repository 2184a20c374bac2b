import type { Listing } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AGREEMENT_TONES } from '@/components/agreements/tones';
import { BusinessHeading } from '@/components/businesses/business-heading';
import { Badge, Button, Card, Footer, List, Row, Screen, SearchBox } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { itemsOf, usePages } from '@/store/reads';
import { useRuntime, useUser } from '@/store/runtime';

function MerchantRow({ merchant }: { merchant: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const { agreement } = merchant;
  const open = (): void =>
    agreement
      ? navigation.navigate('Agreement', { id: agreement.id })
      : navigation.navigate('Invitation', { merchant: { ...merchant, closed: false } });
  return (
    <Card onPress={open}>
      <BusinessHeading business={merchant}>
        {agreement && (
          <Row>
            <Badge
              tone={AGREEMENT_TONES[agreement.status]}
              label={t(`invite.already.${agreement.status}`)}
            />
          </Row>
        )}
      </BusinessHeading>
    </Card>
  );
}

export function InviteMerchantScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { name } = useUser();
  const search = useSearch();
  const merchants = usePages('listBusinesses', {
    query: { type: 'merchant', q: search.q, ownCityFirst: true },
  });

  return (
    <Screen title={t('invite.title')}>
      <SearchBox label={t('directory.search')} search={search} />
      <List
        source={merchants}
        items={itemsOf(merchants)}
        renderItem={(merchant) => <MerchantRow merchant={merchant} />}
        filters={[search.q]}
        empty={{
          icon: 'noResults',
          title: t('invite.noMerchant'),
          detail: t('invite.noMerchantHint'),
        }}
      />
      <Footer>
        <Button
          variant="text"
          icon="share"
          label={t('invite.share')}
          onPress={() => device.share(t('invite.shareNote', { name }))}
        />
      </Footer>
    </Screen>
  );
}
