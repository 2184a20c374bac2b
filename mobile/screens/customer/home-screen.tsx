import type { CustomerHome } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RolePicture } from '@/components/brand/pictures';
import { HomeHeader } from '@/components/home/home-header';
import { StayCard } from '@/components/stays/stay-card';
import { Button, Card, Column, LoadedBody, MenuRow, Row, Screen, Text } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/button';
import { HeldVoucher } from '@/components/vouchers/held-voucher';
import { useFormat } from '@/i18n/format';
import { useStack, type CustomerRoutes } from '@/navigation/routes';
import { useHome } from '@/store/home';

const PICTURES = { noStay: 'accommodation', noVoucher: 'merchant' } as const;

function NextStep({ gap, action }: { gap: keyof typeof PICTURES; action: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <RolePicture of={PICTURES[gap]} />
        <Column fill gap="xs">
          <Text variant="strong">{t(`home.${gap}.title`)}</Text>
          <Text variant="detail" ink="neutral">
            {t(`home.${gap}.detail`)}
          </Text>
        </Column>
      </Row>
      <Button {...action} />
    </Card>
  );
}

function Overview({ home, readAt }: { home: CustomerHome; readAt: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack<CustomerRoutes>();
  const { user, activeStays, nextStay, activeVoucher: voucher } = home;
  const staying = activeStays.length > 0;

  return (
    <>
      <Text variant="title" role="heading" numberOfLines={2}>
        {t('home.greeting', { name: user.name })}
      </Text>
      {activeStays.map((stay) => (
        <StayCard key={stay.id} stay={stay} named />
      ))}
      {!staying && (
        <NextStep
          gap="noStay"
          action={{
            icon: 'qr',
            label: t('myQr.title'),
            onPress: () => navigation.navigate('MyQr'),
          }}
        />
      )}
      {nextStay && <StayCard stay={nextStay} named />}
      {voucher ? (
        <HeldVoucher
          voucher={voucher}
          readAt={readAt}
          onPress={() => navigation.navigate('Voucher', { id: voucher.id })}
        />
      ) : (
        <NextStep
          gap="noVoucher"
          action={{
            icon: 'shop',
            variant: staying ? 'solid' : 'outline',
            label: t('voucher.chooseMerchant'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Directory' }),
          }}
        />
      )}
      <MenuRow
        icon="wallet"
        tone="success"
        title={t('home.saved', { amount: format.money(home.saved, home.currency) })}
        detail={t('home.vouchersUsed', { count: home.vouchersRegistered })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Vouchers' })}
      />
    </>
  );
}

export function CustomerHomeScreen(): ReactNode {
  const query = useHome<'customer'>();
  return (
    <Screen>
      <HomeHeader />
      <LoadedBody query={query}>
        {(home) => <Overview home={home} readAt={query.dataUpdatedAt} />}
      </LoadedBody>
    </Screen>
  );
}
