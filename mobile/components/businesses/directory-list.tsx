import type { BusinessRole, Category } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipStrip, List, Notice, SearchBox, Text } from '@/components/ui';
import type { MessageProps } from '@/components/ui/message';
import { useDistanceOrder } from '@/hooks/use-distance-order';
import { useSearch } from '@/hooks/use-search';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import type { PositionFailure } from '@/services/location';
import { useDirectory } from '@/store/directory';
import { usePartners } from '@/store/partners';
import { useRuntime } from '@/store/runtime';

import { CategoryChips } from './category-chips';
import { ListingCard } from './listing-card';

function NoPositionNotice({ failure }: { failure: PositionFailure }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  return (
    <Notice urgent tone="neutral" icon="position" title={t(`directory.noPosition.${failure}`)}>
      {failure === 'denied' && (
        <Button
          compact
          variant="outline"
          label={t('common.openSettings')}
          onPress={device.openSettings}
        />
      )}
    </Notice>
  );
}

/** One tab of the directory. With a stay, that of merchants opens on the host's partners. */
export function DirectoryList({ type }: { type: BusinessRole }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const search = useSearch();
  const [category, setCategory] = useState<Category>();
  const [showAll, setShowAll] = useState(false);
  const { position, failure, locating, toggle } = useDistanceOrder();
  const isMerchants = type === 'merchant';
  const partners = usePartners({ refresh: isMerchants });

  const hasStay = isMerchants && partners.stays.length > 0;
  const partnersOnly = hasStay && !showAll && !search.q;
  const filter = {
    type: search.q ? undefined : type,
    q: search.q,
    category,
    partnersOnly,
    position,
  };
  const { source, rows, partial } = useDirectory(filter, partners);

  // A search starts from every business. A category can then narrow it.
  const setTyped = (text: string): void => {
    if (search.typed === '') setCategory(undefined);
    search.setTyped(text);
  };
  const showPartners = (): void => {
    setShowAll(false);
    search.setTyped('');
  };
  const scope = partnersOnly ? 'partners' : type;
  const empty: MessageProps = {
    icon: 'noResults',
    title: t(category ? 'directory.empty.category.title' : `directory.empty.${scope}.title`),
    detail: category
      ? t(`directory.empty.category.${partnersOnly ? 'partners' : 'merchant'}`)
      : t(`directory.empty.${scope}.detail`),
    action: partnersOnly
      ? { label: t('directory.showAll'), icon: 'shop', onPress: () => setShowAll(true) }
      : undefined,
  };
  const header = partial ? (
    <Text variant="detail" ink="neutral">
      {t('directory.storedOnly')}
    </Text>
  ) : (
    failure && <NoPositionNotice failure={failure} />
  );

  return (
    <>
      <SearchBox label={t('directory.search')} search={{ ...search, setTyped }} />
      <ChipStrip>
        {hasStay && (
          <>
            <Chip
              role="radio"
              label={t('directory.partners')}
              selected={partnersOnly}
              onPress={showPartners}
            />
            <Chip
              role="radio"
              label={t('directory.all')}
              selected={!partnersOnly}
              onPress={() => setShowAll(true)}
            />
          </>
        )}
        <Chip
          icon="position"
          label={t('directory.nearMe')}
          selected={position !== undefined}
          busy={locating}
          onPress={toggle}
        />
        {isMerchants && (
          <CategoryChips
            value={category}
            onPress={(chosen) => setCategory(chosen === category ? undefined : chosen)}
          />
        )}
      </ChipStrip>
      <List
        source={source}
        items={rows}
        renderItem={(row) => (
          <ListingCard
            layout="row"
            listing={row}
            onPress={() => navigation.navigate('Business', row.business)}
          />
        )}
        header={header}
        search={search.q}
        filters={[category, scope, position && 'distance']}
        empty={empty}
      />
    </>
  );
}
