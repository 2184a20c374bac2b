import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { usePartners, usePrefetchPartners } from '@/store/partners';

import { ListingCard } from './listing-card';

const SHOWN = 5;

/** A few of the host's partners, best discount first, for a guest with a current or upcoming stay. */
export function PartnersPreview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<CustomerRoutes>();
  const openTab = useOpenTab();
  const { items = [] } = usePartners();
  usePrefetchPartners();
  if (items.length === 0) return null;

  const best = [...items].sort(
    (a, b) =>
      Number(b.canActivate) - Number(a.canActivate) ||
      Number(b.discountPercent) - Number(a.discountPercent),
  );
  return (
    <Column gap="sm">
      <Row gap="sm" wrap style={styles.heading}>
        <Text variant="heading" role="heading">
          {t('directory.partnersTitle')}
        </Text>
        <Button
          compact
          variant="text"
          label={t('directory.seeAll')}
          onPress={() => openTab('Directory')}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {best.slice(0, SHOWN).map((partner) => (
          <ListingCard
            key={partner.id}
            layout="tile"
            listing={partner}
            style={styles.tile}
            onPress={() => navigation.navigate('Business', { id: partner.id })}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  strip: { marginHorizontal: -space.lg },
  tiles: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  tile: { width: 220 },
});
