import type { BusinessRole, Category, Listing } from '@ospiva/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge, Button, Card, Chip, List, Notice, Row, SearchBox } from '@/components/ui';
import { space } from '@/constants/theme';
import { useSearch } from '@/hooks/use-search';
import { useFormat } from '@/i18n/format';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useDirectory, useWhereabouts } from '@/store/directory';
import { useRuntime } from '@/store/runtime';
import type { Located } from '@/utils/distance';

import { BusinessHeading } from './business-heading';
import { CategoryChips } from './category-chips';

function DirectoryRow({ listing }: { listing: Located<Listing> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const { id, canActivate, metres } = listing;
  return (
    <Card onPress={() => navigation.navigate('Business', { id })} style={styles.row}>
      <BusinessHeading business={listing}>
        {(canActivate || metres !== undefined) && (
          <Row gap="xs" wrap>
            {canActivate && <Badge tone="success" icon="done" label={t('directory.usable')} />}
            {metres !== undefined && <Badge tone="neutral" label={format.distance(metres)} />}
          </Row>
        )}
      </BusinessHeading>
    </Card>
  );
}

/** One tab of the directory. */
export function DirectoryList({ type }: { type: BusinessRole }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const search = useSearch();
  const [category, setCategory] = useState<Category>();
  const [usable, setUsable] = useState(false);
  const { position, locate, locating, unavailable } = useWhereabouts();
  const { source, rows } = useDirectory({ type, q: search.q, category, usable }, position);

  const emptiness = usable ? 'noneUsable' : 'empty';
  return (
    <>
      <SearchBox label={t('directory.search')} search={search} />
      {(type === 'merchant' || !position) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {!position && (
            <Chip
              icon="position"
              label={t('directory.nearMe')}
              selected={false}
              busy={locating}
              onPress={locate}
            />
          )}
          {type === 'merchant' && (
            <>
              <Chip
                icon="bed"
                label={t('directory.usable')}
                selected={usable}
                onPress={() => setUsable(!usable)}
              />
              <CategoryChips
                value={category}
                onPress={(chosen) => setCategory(chosen === category ? undefined : chosen)}
              />
            </>
          )}
        </ScrollView>
      )}
      <List
        source={source}
        items={rows}
        renderItem={(listing) => <DirectoryRow listing={listing} />}
        header={
          unavailable && (
            <Notice urgent tone="neutral" icon="position" title={t('directory.noPosition')}>
              <Button
                compact
                variant="outline"
                label={t('common.openSettings')}
                onPress={device.openSettings}
              />
            </Notice>
          )
        }
        filters={[search.q, category]}
        empty={{
          icon: 'noResults',
          title: t(`directory.${emptiness}.title`),
          detail: t(`directory.${emptiness}.detail`),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
