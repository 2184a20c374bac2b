import { displayEmail, LIMITS } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DigitBoxes } from '@/components/sign-in/digit-boxes';
import { Lead } from '@/components/sign-in/lead';
import { ResendButton } from '@/components/sign-in/resend-button';
import { Body, Button, FailureNotice, Screen, WriteButton } from '@/components/ui';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { deviceModel } from '@/services/device-model';
import { useSignIn } from '@/store/sign-in';

export function CodeScreen({ navigation, route }: ScreenProps<SignInRoutes, 'Code'>): ReactNode {
  const { t } = useTranslation();
  const { email, justSent = false } = route.params;
  const [digits, setDigits] = useState('');
  const signIn = useSignIn();

  const submit = async (code: string): Promise<void> => {
    const { status, wasUnconfirmed } = await signIn.send({ body: { email, code, deviceModel } });
    if (status !== 'refused') return;
    setDigits('');
    // The try that got no answer used the code up, so there is no email left to wait for.
    if (wasUnconfirmed) navigation.setParams({ justSent: false });
  };
  const onChange = (typed: string): void => {
    if (signIn.status === 'sending' || typed === digits) return;
    setDigits(typed);
    if (typed.length === LIMITS.signInCodeDigits) void submit(typed);
  };
  const startAfresh = (): void => {
    signIn.dismiss();
    setDigits('');
  };
  const isUsedUp = signIn.wasUnconfirmed && failedWith(signIn.error, 'wrong_sign_in_code');

  return (
    <Screen title={t('signIn.title')}>
      <Body>
        <Lead
          title={t('signIn.codeTitle')}
          detail={t('signIn.codeDetail', { email: displayEmail(email) })}
        />
        <DigitBoxes label={t('signIn.code')} value={digits} onChange={onChange} />
        {digits.length === LIMITS.signInCodeDigits ? (
          <WriteButton
            write={signIn}
            label={t(signIn.status === 'unsent' ? 'common.tryAgain' : 'signIn.signingIn')}
            retryLabel={t('common.tryAgain')}
            doubt={t('signIn.notSignedInYet')}
            onPress={() => submit(digits)}
          />
        ) : (
          <FailureNotice error={signIn.error} detail={isUsedUp ? t('signIn.usedUp') : undefined} />
        )}
        <ResendButton
          key={String(justSent)}
          email={email}
          justSent={justSent}
          onResend={startAfresh}
        />
        <Button
          variant="text"
          label={t('signIn.changeEmail')}
          onPress={() => navigation.popTo('Email')}
        />
      </Body>
    </Screen>
  );
}
