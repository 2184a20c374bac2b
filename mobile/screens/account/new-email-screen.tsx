import { displayEmail, emailForm } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_FIELD } from '@/components/sign-in/email-field';
import { Lead } from '@/components/sign-in/lead';
import { Body, Footer, FormField, MenuRow, Notice, Screen, WriteButton } from '@/components/ui';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWriteForm } from '@/hooks/use-write-form';
import { useLanguage } from '@/i18n';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useUser } from '@/store/runtime';
import { useSendCode } from '@/store/sign-in';

export function NewEmailScreen({ navigation }: ScreenProps<EveryoneRoutes, 'NewEmail'>): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const language = useLanguage();
  const from = useUser().email;
  const sending = useSendCode();
  const isMailboxGone =
    sending.request?.body.email === from && failedWith(sending.error, 'email_rejected');

  const { form, submit, state } = useWriteForm({
    schema: emailForm.refine(({ email }) => email !== from, {
      path: ['email'],
      params: { code: 'email_unchanged' },
    }),
    defaultValues: { email: '' },
    // The old address's rejection is no fault of what was typed.
    write: isMailboxGone ? { ...sending, error: undefined } : sending,
    async send({ email: to }) {
      // The new address first, since it is the one that may be mistyped.
      for (const email of [to, from]) {
        const { status } = await sending.send({ body: { email, language, reason: 'emailChange' } });
        if (status !== 'done') return;
      }
      sending.dismiss();
      navigation.navigate('EmailCodes', { from, to });
    },
  });

  return (
    <Screen title={t('emailChange.title')}>
      <Body>
        <Lead
          title={t('emailChange.newTitle')}
          detail={t('emailChange.newDetail', { email: displayEmail(from) })}
        />
        <FormField
          {...EMAIL_FIELD}
          form={form}
          name="email"
          label={t('emailChange.newAddress')}
          onSubmitEditing={submit}
        />
        {isMailboxGone && (
          <Notice urgent tone="failure" icon="alert" title={t('emailChange.mailboxGone')} />
        )}
        <MenuRow
          icon="help"
          title={t('emailChange.lostTitle')}
          detail={t('emailChange.lostDetail')}
          onPress={() => openPage('support')}
        />
      </Body>
      <Footer>
        <WriteButton
          write={state}
          label={t('emailChange.sendCodes')}
          doubt={t('signIn.mayBeSent')}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
