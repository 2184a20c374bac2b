import { PAGE_PATHS, type BusinessSummary } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitableFilters, useInvitableFilters } from '@/components/agreements/invitable-filters';
import { PartnerLine } from '@/components/agreements/partner-line';
import {
  Button,
  CheckRow,
  FailureNotice,
  Footer,
  List,
  Row,
  Screen,
  Text,
  type ButtonProps,
} from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { useKnownHome } from '@/store/home';
import { useAllInvitable, useInvitableMerchants } from '@/store/invitations';
import { itemsOf } from '@/store/reads';
import { useRuntime } from '@/store/runtime';

function Merchant({ merchant }: { merchant: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { discountPercent: percent, city, closedUntil } = merchant;
  return (
    <PartnerLine business={merchant}>
      <Text variant="detail" ink="neutral">
        {[t('common.minusPercent', { percent }), format.kind(merchant), city].join(' · ')}
      </Text>
      {closedUntil && (
        <Text variant="caption" ink="warning">
          {t('agreements.closedUntil', { day: format.shortDay(closedUntil) })}
        </Text>
      )}
    </PartnerLine>
  );
}

/** The button that sends a note to a shop that is not on Ospiva. */
function useShareNote(): ButtonProps {
  const { t } = useTranslation();
  const { device, apiUrl } = useRuntime();
  const name = useKnownHome<'accommodation'>()?.business.name;
  const note = t('invite.shareNote', { name, url: apiUrl + PAGE_PATHS.get });
  return {
    variant: 'text',
    icon: 'share',
    label: t('invite.share'),
    onPress: () => device.share(note),
  };
}

export function InviteMerchantScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const shareNote = useShareNote();
  const filters = useInvitableFilters();
  const { filter } = filters;
  const source = useInvitableMerchants(filter);
  const merchants = itemsOf(source);
  const all = useAllInvitable();

  // It outlasts a change of filter, so that one invitation can go to the cafés and the shops.
  const [picked, setPicked] = useState<BusinessSummary[]>([]);
  const isPicked = ({ id }: BusinessSummary): boolean => picked.some((each) => each.id === id);
  const add = (more: BusinessSummary[]): void =>
    setPicked((earlier) => [
      ...new Map([...earlier, ...more].map((each) => [each.id, each])).values(),
    ]);
  const toggle = (merchant: BusinessSummary): void =>
    isPicked(merchant) ? setPicked(picked.filter(({ id }) => id !== merchant.id)) : add([merchant]);
  const [first, second] = picked;
  const emptiness = Object.values(filter).some(Boolean) ? 'noneHere' : 'noneLeft';

  const selection = (first || !!merchants?.length) && (
    <>
      <Row gap="sm" wrap>
        <Button
          compact
          variant="outline"
          icon="selectAll"
          label={t('invite.selectAll')}
          busy={all.isPending}
          disabled={!merchants?.length}
          onPress={() => all.mutate(filter, { onSuccess: ({ items }) => add(items) })}
        />
        {first && (
          <Button compact variant="text" label={t('invite.clear')} onPress={() => setPicked([])} />
        )}
      </Row>
      <FailureNotice error={source.dataUpdatedAt < all.submittedAt ? all.error : null} />
    </>
  );
  return (
    <Screen title={t('invite.title')}>
      <InvitableFilters {...filters} />
      <List
        source={source}
        items={merchants}
        header={selection}
        renderItem={(merchant) => (
          <CheckRow checked={isPicked(merchant)} onPress={() => toggle(merchant)}>
            <Merchant merchant={merchant} />
          </CheckRow>
        )}
        filters={[filter.q, filter.town, filter.category]}
        empty={{
          icon: 'noResults',
          title: t(`invite.${emptiness}.title`),
          detail: t(`invite.${emptiness}.hint`),
        }}
      />
      <Footer>
        {first ? (
          <Button
            label={t('invite.continue', { count: picked.length })}
            onPress={() =>
              second
                ? navigation.navigate('Invitations', { merchants: picked })
                : navigation.navigate('Invitation', { merchant: first })
            }
          />
        ) : (
          <Button {...shareNote} />
        )}
      </Footer>
    </Screen>
  );
}
