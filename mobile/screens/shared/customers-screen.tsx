import { can, type BusinessRole, type LinkedCustomer } from '@ospiva/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Chip,
  ChipStrip,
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
import { useCustomers } from '@/store/customers';
import { itemsOf } from '@/store/reads';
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
        <Avatar name={customer.deleted ? '' : name} size={44} />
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
  route,
}: BottomTabScreenProps<BusinessTabs, 'Customers'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const role = user.role as BusinessRole;
  const search = useSearch();
  const [presence, setPresence] = useState(route.params?.presence);
  const customers = useCustomers({ q: search.q, presence });
  const shown = presence ?? (can(user, 'viewHistory') ? role : 'staff');

  const filters = (
    <ChipStrip>
      {PRESENCES.map((each) => (
        <Chip
          key={each ?? 'all'}
          role="radio"
          label={t(`customers.presence.${each ?? 'all'}`)}
          selected={each === presence}
          onPress={() => setPresence(each)}
        />
      ))}
    </ChipStrip>
  );

  return (
    <Screen>
      <TabHeader title={t(`customers.${role}.title`)} />
      <SearchBox label={t('customers.search')} search={search} />
      {role === 'accommodation' && filters}
      <List
        source={customers}
        items={itemsOf(customers)}
        renderItem={(customer) => <CustomerRow customer={customer} seenBy={role} />}
        search={search.q}
        filters={[presence]}
        empty={{
          icon: 'noPeople',
          title: t(`customers.${shown}.empty`),
          detail: t(`customers.${shown}.emptyHint`),
        }}
      />
    </Screen>
  );
}
