import { displayEmail, fields, LIMITS } from '@ospiva/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { hrefHere } from '../links';
import { useVisit } from '../page';
import { EmailField, Field, Form } from './form';

export const addressForm = z.object({ email: fields.email });
export const codeForm = addressForm.extend({ code: fields.signInCode });

interface Props {
  /** Says that a code has gone to this address. */
  sentTo(email: string): string;
  /** What the code will do. */
  submit: string;
  look: 'ticket' | 'destructive';
}

/** Proves an address in two steps, through the page's forms `sendCode` and `enterCode`. */
export function CodeForms({ sentTo, submit, look }: Props): ReactElement {
  const visit = useVisit();
  const { t, request, refusal } = visit;
  const email = addressForm.safeParse(request.body).data?.email;

  if (!email || refusal?.code === 'email_rejected' || refusal?.code === 'sign_in_code_not_sent') {
    return (
      <Form name="sendCode" submit={t('site.sendCode')} look="ticket">
        <EmailField name="email" label={t('site.email')} autoComplete="email" required />
      </Form>
    );
  }
  return (
    <>
      <p>{sentTo(displayEmail(email))}</p>
      <Form name="enterCode" hidden={{ email }} submit={submit} look={look}>
        <Field
          name="code"
          label={t('site.code')}
          hint={t('site.codeHint', { minutes: LIMITS.signInCodeMinutes })}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          required
        />
      </Form>
      <div className="row links">
        <Form name="sendCode" hidden={{ email }} submit={t('site.sendAgain')} look="outline" />
        <a href={hrefHere(visit)}>{t('site.otherAddress')}</a>
      </div>
    </>
  );
}
