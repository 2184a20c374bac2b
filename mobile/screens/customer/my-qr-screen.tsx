import { sharedCode, type CustomerHome, type Stay } from '@ospiva/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QrPanel } from '@/components/qr/qr-panel';
import { Body, Button, Column, Footer, Notice, Screen, Text } from '@/components/ui';
import { StaleLine } from '@/components/ui/load-states';
import { useFormat } from '@/i18n/format';
import type { CustomerRoutes, ScreenProps } from '@/navigation/routes';
import { haptic } from '@/services/haptics';
import { useHome } from '@/store/home';
import { SCAN_POLL_MS } from '@/store/reads';
import { useRuntime, useUser } from '@/store/runtime';

/** The stay that was recorded since the screen opened, if any. */
function useNewStay(home: CustomerHome | undefined): Stay | null {
  const latest = home?.latestCheckIn;
  const [atOpening, setAtOpening] = useState(latest);
  if (atOpening === undefined && latest !== undefined) setAtOpening(latest);

  // Ids sort by creation, so voiding a stay does not make an older one look new.
  const stay =
    latest && atOpening !== undefined && latest.id > (atOpening?.id ?? '') ? latest : null;
  const id = stay?.id;
  useEffect(() => {
    if (id) haptic('success');
  }, [id]);
  return stay;
}

export function MyQrScreen({ navigation }: ScreenProps<CustomerRoutes, 'MyQr'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { device } = useRuntime();
  const { name, customerCode } = useUser();
  const code = customerCode as string;
  const home = useHome<'customer'>(SCAN_POLL_MS);
  const stay = useNewStay(home.data);

  return (
    <Screen title={t('myQr.title')}>
      <Body centered>
        <Column gap="xs">
          <Text variant="title" centered numberOfLines={2}>
            {name}
          </Text>
          <Text ink="neutral" centered>
            {t('myQr.hint')}
          </Text>
        </Column>
        <QrPanel code={code} label={t('myQr.qr')} />
        <StaleLine source={home} />
      </Body>
      {stay ? (
        <Footer>
          <Notice
            urgent
            tone="success"
            icon="done"
            title={t('myQr.checkedIn', { name: format.name(stay.accommodation) })}
            detail={format.days(stay)}
          />
          <Button
            label={t('common.done')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </Footer>
      ) : (
        <Footer>
          <Button
            variant="outline"
            icon="share"
            label={t('myQr.send')}
            onPress={() => device.share(t('myQr.message', { name, code: sharedCode(code) }))}
          />
        </Footer>
      )}
    </Screen>
  );
}
