import { LIMITS } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DigitBoxes } from '@/components/sign-in/digit-boxes';
import { Lead } from '@/components/sign-in/lead';
import { Body, Button, FailureNotice, Screen, toast } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useLanguage } from '@/i18n';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { wasRefused } from '@/services/api/failure';
import { useRuntime } from '@/store/runtime';
import { useWrite } from '@/store/writes';

const RESEND_WAIT_SECONDS = 60;

function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(1000).getTime();
  const [sentAt, setSentAt] = useState(now);
  const resend = useWrite('requestSignInCode', () => {
    setSentAt(now);
    toast(t('signIn.resent'));
  });
  const seconds = RESEND_WAIT_SECONDS - Math.round((now - sentAt) / 1000);
  return (
    <>
      <FailureNotice error={resend.error} />
      <Button
        variant="text"
        label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={() => resend.mutate({ body: { email, language } })}
      />
    </>
  );
}

export function CodeScreen({ navigation, route }: ScreenProps<SignInRoutes, 'Code'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { email } = route.params;
  const [digits, setDigits] = useState('');
  const { mutate, isPending, error } = useWrite('signIn', (reply) => session.begin(reply));

  const signIn = (code: string): void =>
    mutate(
      { body: { email, code } },
      { onError: (failure) => wasRefused(failure) && setDigits('') },
    );
  const onChange = (typed: string): void => {
    if (isPending || typed === digits) return;
    setDigits(typed);
    if (typed.length === LIMITS.signInCodeDigits) signIn(typed);
  };

  return (
    <Screen title={t('signIn.title')}>
      <Body>
        <Lead title={t('signIn.codeTitle')} detail={t('signIn.codeDetail', { email })} />
        <DigitBoxes label={t('signIn.code')} value={digits} onChange={onChange} />
        <FailureNotice error={error} />
        {(isPending || (error && !wasRefused(error))) && (
          <Button
            label={t(isPending ? 'signIn.signingIn' : 'common.tryAgain')}
            busy={isPending}
            onPress={() => signIn(digits)}
          />
        )}
        <ResendButton email={email} />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={navigation.goBack} />
      </Body>
    </Screen>
  );
}
