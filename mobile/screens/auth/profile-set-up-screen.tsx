import type { Profile } from '@ospiva/contract';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessForm } from '@/components/profile/business-form';
import { CustomerForm } from '@/components/profile/customer-form';
import { Screen } from '@/components/ui';
import { useLanguage } from '@/i18n';
import type { SetUpRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useEnterAppIfSetUp } from '@/store/account';
import { useRuntime } from '@/store/runtime';
import { useWrite } from '@/store/writes';

export function ProfileSetUpScreen({ route }: ScreenProps<SetUpRoutes, 'ProfileSetUp'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const language = useLanguage();
  const creation = useWrite('createProfile');
  const update = useWrite('updateBusiness');
  const { role } = route.params;
  const created = creation.data;

  useEnterAppIfSetUp(failedWith(creation.error, 'profile_exists'));

  const enter = ({ user }: Profile): void => void session.update(user);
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
            if (!created?.business)
              return creation.mutateAsync({ body: { role, business: values, language } });
            // The business exists already: it was its logo that failed last time.
            const params = { id: created.business.id };
            return { ...created, business: await update.mutateAsync({ params, body: values }) };
          }}
          onDone={enter}
        />
      )}
    </Screen>
  );
}
