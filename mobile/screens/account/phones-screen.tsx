import { can } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmedAction } from '@/components/account/confirmed-action';
import { PhoneCard } from '@/components/account/phone-card';
import { Button, LoadedBody, MenuRow, Screen, Text, toast } from '@/components/ui';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { usePhones, useSignOutOtherPhones } from '@/store/phones';
import { useUser } from '@/store/runtime';

function SignOutOthers(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOutOtherPhones(() => toast(t('phones.others.signedOut')));
  const label = t('phones.others.signOut');
  return (
    <ConfirmedAction
      control={(ask) => <Button variant="outline" tone="danger" label={label} onPress={ask} />}
      icon="signOut"
      title={t('phones.others.question')}
      message={t('phones.others.consequence')}
      confirmLabel={label}
      write={signOut}
      onConfirm={() => signOut.send({})}
    />
  );
}

export function PhonesScreen({ navigation }: ScreenProps<EveryoneRoutes, 'Phones'>): ReactNode {
  const { t } = useTranslation();
  const mayHire = can(useUser(), 'manageStaff');
  return (
    <Screen title={t('phones.title')}>
      <LoadedBody query={usePhones()}>
        {({ items }) => (
          <>
            <Text ink="neutral">{t(items.length > 1 ? 'phones.advice' : 'phones.onlyThis')}</Text>
            {items.map((phone) => (
              <PhoneCard key={phone.id} phone={phone} />
            ))}
            {items.length > 1 && <SignOutOthers />}
            {items.length > 1 && mayHire && (
              <MenuRow
                icon="staff"
                title={t('phones.sharedTitle')}
                detail={t('phones.sharedDetail')}
                onPress={() => navigation.navigate('Staff')}
              />
            )}
          </>
        )}
      </LoadedBody>
    </Screen>
  );
}
