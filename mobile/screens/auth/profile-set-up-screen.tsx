import type { Business } from '@ospiva/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessForm } from '@/components/profile/business-form';
import { CustomerForm } from '@/components/profile/customer-form';
import { Screen } from '@/components/ui';
import { useLanguage } from '@/i18n';
import type { ScreenProps, SetUpRoutes } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useProfileRecovery } from '@/store/account';
import { useRuntime } from '@/store/runtime';
import { useWrite } from '@/store/writes';

export function ProfileSetUpScreen({ route }: ScreenProps<SetUpRoutes, 'ProfileSetUp'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const language = useLanguage();
  const recoverProfile = useProfileRecovery();
  const creation = useWrite('createProfile');
  const update = useWrite('updateBusiness');
  const { role } = route.params;
  const created = creation.data;

  useEffect(() => {
    if (failedWith(creation.error, 'profile_exists')) recoverProfile();
  }, [creation.error, recoverProfile]);

  const enter = (): void => void (created && session.update(created.user));
  return (
    <Screen title={t(`roles.${role}.setUp`)}>
      {role === 'customer' ? (
        <CustomerForm
          save={(values) => creation.mutateAsync({ body: { ...values, role, language } })}
          onDone={enter}
        />
      ) : (
        <BusinessForm
          type={role}
          save={async (values) => {
            // The business exists already when it is only its logo that failed last time.
            if (created?.business)
              return update.mutateAsync({ params: { id: created.business.id }, body: values });
            const profile = await creation.mutateAsync({
              body: { role, business: values, language },
            });
            return profile.business as Business;
          }}
          onDone={enter}
        />
      )}
    </Screen>
  );
}
