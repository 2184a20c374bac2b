import type { CustomerLabel } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useStack, type BusinessRoutes } from '@/navigation/routes';

/** A coach party must not push Home's buttons out of reach. */
const AT_FIRST = 4;

interface Props {
  movement: 'arrival' | 'departure';
  guests: CustomerLabel[];
}

export function GuestsToday({ movement, guests }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<BusinessRoutes>();
  const [expanded, setExpanded] = useState(false);
  if (guests.length === 0) return null;

  const shown = expanded ? guests : guests.slice(0, AT_FIRST);
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name={movement} ink={movement === 'arrival' ? 'success' : 'berry'} />
        <Text variant="strong" role="heading">
          {t(`home.movements.${movement}`)}
        </Text>
      </Row>
      {shown.map(({ id, name }) => (
        <Touchable
          key={id}
          label={name}
          onPress={() => navigation.navigate('Customer', { id })}
          style={styles.guest}
        >
          <Avatar name={name} size={36} />
          <Column fill>
            <Text numberOfLines={2}>{name}</Text>
          </Column>
          <Icon name="forward" size={18} />
        </Touchable>
      ))}
      {shown.length < guests.length && (
        <Button
          variant="text"
          label={t('home.movements.showAll', { total: guests.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  guest: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
