import type { BusinessRole, LinkedCustomer } from '@ospiva/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Chip,
  Column,
  Icon,
  List,
  Row,
  Screen,
  SearchBox,
  TabHeader,
  Text,
} from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useFormat } from '@/i18n/format';
import { useStack, type BusinessRoutes, type BusinessTabs } from '@/navigation/routes';
import { itemsOf, usePages } from '@/store/reads';
import { useUser } from '@/store/runtime';

const PRESENCES = [undefined, 'inHouse', 'arriving'] as const;

function CustomerRow({
  customer,
  seenBy,
}: {
  customer: LinkedCustomer;
  seenBy: BusinessRole;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<BusinessRoutes>();
  const name = format.name(customer);
  const lastDate = t(`customers.${seenBy}.lastDate`, { day: format.shortDay(customer.lastDate) });
  return (
    <Card onPress={() => navigation.navigate('Customer', { id: customer.id })}>
      <Row>
        <Avatar name={name} size={44} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" ink="neutral">
            {`${lastDate} · ${t('customers.voucherCount', { count: customer.voucherCount })}`}
          </Text>
        </Column>
        <Icon name="forward" size={18} />
      </Row>
    </Card>
  );
}

export function CustomersScreen({
  navigation,
  route,
}: BottomTabScreenProps<BusinessTabs, 'Customers'>): ReactNode {
  const { t } = useTranslation();
  const role = useUser().role as BusinessRole;
  const search = useSearch();
  const presence = route.params?.presence;
  const customers = usePages('listCustomers', { query: { q: search.q, presence } });

  const filters = (
    <Row gap="sm" wrap role="radiogroup" aria-label={t('customers.show')}>
      {PRESENCES.map((each) => (
        <Chip
          key={each ?? 'all'}
          role="radio"
          label={t(`customers.presence.${each ?? 'all'}`)}
          selected={each === presence}
          onPress={() => navigation.setParams({ presence: each })}
        />
      ))}
    </Row>
  );

  return (
    <Screen>
      <TabHeader title={t(`customers.${role}.title`)} />
      <SearchBox label={t('customers.search')} search={search} />
      <List
        source={customers}
        items={itemsOf(customers)}
        renderItem={(customer) => <CustomerRow customer={customer} seenBy={role} />}
        header={role === 'accommodation' && filters}
        filters={[search.q, presence]}
        empty={{
          icon: 'noPeople',
          title: t(`customers.${role}.empty`),
          detail: t(`customers.${role}.emptyHint`),
        }}
      />
    </Screen>
  );
}
