import type { Category } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/businesses/category-chips';
import { Button, Chip, ChipStrip, Row, SearchBox, Sheet } from '@/components/ui';
import { useSearch, type Search } from '@/hooks/use-search';
import { useKnownHome } from '@/store/home';
import { useMerchantTowns, type InvitableFilter } from '@/store/invitations';

const ALL_TOWNS = '';

interface Filters {
  filter: InvitableFilter;
  search: Search;
  towns: string[];
  setTown(town: string): void;
  setCategory(category: Category | undefined): void;
}

/** Until a town is chosen, the list is of the host's own, and a search covers them all. */
export function useInvitableFilters(): Filters {
  const search = useSearch();
  const [category, setCategory] = useState<Category>();
  const [chosenTown, setTown] = useState<string>();
  const towns = useMerchantTowns().data?.items;
  const city = useKnownHome<'accommodation'>()?.business.city;

  const ownTown = towns ? towns.find(({ own }) => own)?.name : city;
  const town = chosenTown ?? (search.q ? ALL_TOWNS : ownTown);
  return {
    filter: { q: search.q, category, town: town || undefined },
    towns: towns?.map(({ name }) => name) ?? [],
    search,
    setTown,
    setCategory,
  };
}

export function InvitableFilters({
  filter,
  search,
  towns,
  setTown,
  setCategory,
}: Filters): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { town = ALL_TOWNS, category } = filter;
  return (
    <>
      <SearchBox label={t('invite.search')} search={search} />
      <ChipStrip>
        <Button
          compact
          variant="outline"
          icon="place"
          label={town || t('invite.allTowns')}
          accessibilityHint={t('invite.chooseTown')}
          onPress={() => setChoosing(true)}
        />
        <CategoryChips
          value={category}
          onPress={(tapped) => setCategory(tapped === category ? undefined : tapped)}
        />
      </ChipStrip>
      {choosing && (
        <Sheet title={t('invite.chooseTown')} onClose={() => setChoosing(false)}>
          <Row gap="sm" wrap role="radiogroup">
            {[ALL_TOWNS, ...towns].map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name || t('invite.allTowns')}
                selected={name === town}
                onPress={() => {
                  setTown(name);
                  setChoosing(false);
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
