import { displayEmail, emailChange } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Lead } from '@/components/sign-in/lead';
import { ResendButton } from '@/components/sign-in/resend-button';
import { Body, Card, Footer, FormField, Screen, toast, WriteButton } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useChangeEmail } from '@/store/account';

export function EmailCodesScreen({
  navigation,
  route,
}: ScreenProps<EveryoneRoutes, 'EmailCodes'>): ReactNode {
  const { t } = useTranslation();
  const { from, to } = route.params;
  const change = useChangeEmail();
  const { form, submit, state, dirty } = useWriteForm({
    schema: emailChange.omit({ email: true }),
    defaultValues: { currentCode: '', code: '' },
    write: change,
    send: (codes) => change.send({ body: { email: to, ...codes } }),
    onSaved() {
      toast(t('emailChange.done'));
      navigation.popTo('Profile');
    },
  });
  useLeaveGuard(dirty, state);

  const mailboxes = [
    { name: 'currentCode', email: from },
    { name: 'code', email: to },
  ] as const;
  return (
    <Screen title={t('emailChange.title')}>
      <Body>
        <Lead title={t('emailChange.codesTitle')} detail={t('emailChange.codesDetail')} />
        {mailboxes.map(({ name, email }) => (
          <Card key={name}>
            <FormField
              form={form}
              name={name}
              label={t('emailChange.codeFor', { email: displayEmail(email) })}
              icon="lock"
              placeholder={t('signIn.code')}
              inputMode="numeric"
              autoComplete="one-time-code"
            />
            <ResendButton
              justSent
              email={email}
              reason="emailChange"
              onResend={() => form.clearErrors(name)}
            />
          </Card>
        ))}
      </Body>
      <Footer>
        <WriteButton write={state} label={t('emailChange.confirm')} onPress={submit} />
      </Footer>
    </Screen>
  );
}
