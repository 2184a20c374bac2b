import type { BusinessRole, CustomerHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RolePicture } from '@/components/brand/pictures';
import { PartnersPreview } from '@/components/businesses/partners-preview';
import { HomeHeader } from '@/components/home/home-header';
import { StayCard } from '@/components/stays/stay-card';
import {
  Banner,
  Button,
  Card,
  Column,
  LoadedBody,
  MenuRow,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import type { ButtonProps } from '@/components/ui/button';
import { ActiveVoucherCard } from '@/components/vouchers/active-voucher-card';
import { UnconfirmedChange } from '@/components/vouchers/unconfirmed-change';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { useFormat } from '@/i18n/format';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/use-open-tab';
import { useHome } from '@/store/home';
import { useUnconfirmedChange } from '@/store/vouchers';

interface NextStepProps {
  picture: BusinessRole;
  title: string;
  detail: string;
  action: ButtonProps;
}

function NextStep({ picture, title, detail, action }: NextStepProps): ReactNode {
  return (
    <Card>
      <Row>
        <RolePicture of={picture} />
        <Column fill gap="xs">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" ink="neutral">
            {detail}
          </Text>
        </Column>
      </Row>
      <Button {...action} />
    </Card>
  );
}

function CurrentVoucher({ home }: { home: CustomerHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const openTab = useOpenTab();
  const change = useUnconfirmedChange();
  const { activeVoucher: voucher, activeStays, nextStay } = home;

  const doubt = change && <UnconfirmedChange change={change} />;
  if (voucher && voucher.id !== change?.cancelledId) {
    const open = (): void => navigation.navigate('Voucher', { id: voucher.id });
    return (
      <>
        {doubt}
        {voucher.status === 'active' ? (
          <ActiveVoucherCard voucher={voucher} onPress={open} />
        ) : (
          <VoucherCard voucher={voucher} party={voucher.merchant} onPress={open} />
        )}
      </>
    );
  }

  const staying = activeStays.length > 0;
  const beforeStay = nextStay
    ? t('home.noVoucher.fromArrival', { day: format.day(nextStay.arrival) })
    : t('home.noVoucher.afterCheckIn');
  return (
    doubt ?? (
      <NextStep
        picture="merchant"
        title={t('home.noVoucher.title')}
        detail={staying ? t('home.noVoucher.detail') : beforeStay}
        action={{
          icon: 'shop',
          variant: staying ? 'solid' : 'outline',
          label: t('voucher.chooseMerchant'),
          onPress: () => openTab('Directory'),
        }}
      />
    )
  );
}

function Overview({ home }: { home: CustomerHome }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const openTab = useOpenTab();
  const { user, activeStays, nextStay } = home;
  const voucherFirst = home.activeVoucher?.status === 'active';

  return (
    <>
      <Banner title={t('home.greeting', { name: user.name })} />
      {voucherFirst && <CurrentVoucher home={home} />}
      {activeStays.map((stay) => (
        <StayCard key={stay.id} stay={stay} named />
      ))}
      {activeStays.length === 0 && (
        <NextStep
          picture="accommodation"
          title={t('home.noStay.title')}
          detail={t(nextStay ? 'home.noStay.checkedInAhead' : 'home.noStay.detail')}
          action={{
            icon: 'qr',
            variant: nextStay ? 'outline' : 'solid',
            label: t('myQr.title'),
            onPress: () => navigation.navigate('MyQr'),
          }}
        />
      )}
      {nextStay && <StayCard stay={nextStay} named />}
      {!voucherFirst && <CurrentVoucher home={home} />}
      <PartnersPreview />
      <MenuRow
        icon="wallet"
        tone="success"
        title={t('home.saved', { amount: format.money(home.saved, home.currency) })}
        detail={t('home.vouchersUsed', { count: home.vouchersRegistered })}
        onPress={() => openTab('Vouchers')}
      />
    </>
  );
}

export function CustomerHomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <LoadedBody query={useHome<'customer'>()}>{(home) => <Overview home={home} />}</LoadedBody>
    </Screen>
  );
}
