import { displayEmail, emailForm } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_FIELD } from '@/components/sign-in/email-field';
import { Lead } from '@/components/sign-in/lead';
import { Body, Button, Footer, FormField, Screen, WriteButton } from '@/components/ui';
import { useWriteForm } from '@/hooks/use-write-form';
import { useLanguage } from '@/i18n';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { useAddressAwaitingCode, useSendCode } from '@/store/sign-in';

export function EmailScreen({ navigation }: ScreenProps<SignInRoutes, 'Email'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sending = useSendCode();
  const { form, submit, state } = useWriteForm({
    schema: emailForm,
    defaultValues: { email: displayEmail(useAddressAwaitingCode() ?? '') },
    write: sending,
    async send({ email }) {
      const { status } = await sending.send({ body: { email, language } });
      if (status !== 'done') return;
      // Another address typed after Back is a new request, not an edit of this one.
      sending.dismiss();
      navigation.navigate('Code', { email, justSent: true });
    },
  });
  const skipSending = form.handleSubmit(({ email }) => navigation.navigate('Code', { email }));

  return (
    <Screen title={t('signIn.title')}>
      <Body>
        <Lead title={t('signIn.emailTitle')} detail={t('signIn.emailDetail')} />
        <FormField
          {...EMAIL_FIELD}
          form={form}
          name="email"
          label={t('signIn.email')}
          autoFocus
          onSubmitEditing={submit}
        />
        <Button variant="text" label={t('signIn.haveCode')} onPress={skipSending} />
      </Body>
      <Footer>
        <WriteButton
          write={state}
          label={t('signIn.sendCode')}
          retryLabel={t('common.tryAgain')}
          doubt={t('signIn.mayBeSent')}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
