import type { Statement } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, Column, Row, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';

const SHOWN_AT_FIRST = 3;

/** The accommodations whose guests came in one month, the busiest first. */
export function GuestSources({ sources }: { sources: Statement['accommodations'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle>{t('commission.sources')}</SectionTitle>
      <Card>
        {sources.slice(0, shown).map(({ accommodation, voucherCount: count }) => (
          <Row key={accommodation.id} accessible>
            <Avatar {...accommodation} size={40} />
            <Column fill>
              <Text variant="label" numberOfLines={2}>
                {format.name(accommodation)}
              </Text>
              <Text variant="caption" ink="neutral">
                {t('commission.voucherCount', { count })}
              </Text>
            </Column>
          </Row>
        ))}
        {sources.length > shown && (
          <Button
            variant="text"
            label={t('commission.allSources', { total: sources.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
      </Card>
    </>
  );
}
