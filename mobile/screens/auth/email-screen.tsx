import { emailForm } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Lead } from '@/components/sign-in/lead';
import { Body, Button, FailureNotice, Footer, FormField, Screen } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLanguage } from '@/i18n';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { useWrite } from '@/store/writes';

export function EmailScreen({ navigation }: ScreenProps<SignInRoutes, 'Email'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const request = useWrite('requestSignInCode');
  const { form, submit, failure, saving } = useSchemaForm(
    emailForm,
    { email: '' },
    async ({ email }) => {
      await request.mutateAsync({ body: { email, language } });
      navigation.navigate('Code', { email });
    },
  );

  return (
    <Screen title={t('signIn.title')}>
      <Body>
        <Lead title={t('signIn.emailTitle')} detail={t('signIn.emailDetail')} />
        <FormField
          form={form}
          name="email"
          label={t('signIn.email')}
          icon="mail"
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Body>
      <Footer>
        <FailureNotice error={failure} />
        <Button
          label={t(failure ? 'common.tryAgain' : 'signIn.sendCode')}
          busy={saving}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
