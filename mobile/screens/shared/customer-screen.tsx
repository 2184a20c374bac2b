import { can, formatPhone, isOpenStay, type CustomerHistory } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAppNotice } from '@/components/businesses/directions';
import { StayActions } from '@/components/stays/stay-actions';
import { StayCard } from '@/components/stays/stay-card';
import { VoidDialog } from '@/components/stays/void-dialog';
import { SaleCard } from '@/components/till/sale-card';
import { Button, List, Portrait, Screen, SectionTitle } from '@/components/ui';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useOpenLink } from '@/hooks/use-open-link';
import { useFormat } from '@/i18n/format';
import type { BusinessRoutes, ScreenProps } from '@/navigation/routes';
import { useCustomer } from '@/store/customers';
import { useUser } from '@/store/runtime';

interface DetailsProps {
  customer: CustomerHistory;
  onVoid(stayId: string): void;
}

function Details({ customer, onVoid }: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().name(customer);
  const { open, failed } = useOpenLink();
  const { phone, stays } = customer;
  return (
    <>
      <Portrait name={name}>
        {phone && (
          <Button
            compact
            variant="outline"
            icon="phone"
            label={t('customers.call', { phone: formatPhone(phone) })}
            onPress={() => open(`tel:${phone}`)}
          />
        )}
      </Portrait>
      {failed && <NoAppNotice />}
      {stays.length > 0 && <SectionTitle>{t('customers.stays')}</SectionTitle>}
      {stays.map((stay) => (
        <StayCard key={stay.id} stay={stay}>
          <StayActions stay={stay} onVoid={() => onVoid(stay.id)} />
        </StayCard>
      ))}
      <SectionTitle>{t('voucher.listTitle')}</SectionTitle>
    </>
  );
}

export function CustomerScreen({
  navigation,
  route,
}: ScreenProps<BusinessRoutes, 'Customer'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const isHost = user.role === 'accommodation';
  const history = useCustomer(route.params.id);
  const customer = history.data?.pages[0];
  const [toVoid, setToVoid] = useState<string>();

  // Voiding the last stay that links a guest to the viewer ends the viewer's access to them.
  const staysLinked = customer?.stays.some(
    ({ id, status }) =>
      id !== toVoid && (can(user, 'viewHistory') ? status !== 'voided' : isOpenStay(status)),
  );
  return (
    <Screen title={t(isHost ? 'customers.accommodation.one' : 'customers.merchant.one')}>
      <List
        source={history}
        items={history.data?.pages.flatMap((page) => page.vouchers)}
        renderItem={(voucher) =>
          isHost ? (
            <VoucherCard voucher={voucher} party={voucher.merchant} />
          ) : (
            <SaleCard sale={voucher} party={voucher.accommodation} />
          )
        }
        header={customer && <Details customer={customer} onVoid={setToVoid} />}
        empty={{ icon: 'noVouchers', title: t('voucher.noneYet') }}
      />
      {toVoid && (
        <VoidDialog
          id={toVoid}
          stay={customer?.stays.find(({ id }) => id === toVoid)}
          onVoided={() => staysLinked || navigation.goBack()}
          onClose={() => setToVoid(undefined)}
        />
      )}
    </Screen>
  );
}
