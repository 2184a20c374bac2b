import { customerForm, formatPhone, type User } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/support/legal-links';
import { Body, FormField, Notice } from '@/components/ui';
import { useChangedFields } from '@/hooks/use-changed-fields';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import { useLanguage } from '@/i18n';
import { useUpdateProfile } from '@/store/account';
import type { Write } from '@/store/use-write';

import { PhoneField, phoneRegion } from './phone-field';
import { SaveFooter } from './save-footer';

interface Props {
  /** The customer to edit. */
  user?: User;
  /** In their place, the write that makes a first profile. */
  creation?: Write<'createProfile'>;
  onSaved(): void;
}

export function CustomerProfileForm({ user, creation, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const update = useUpdateProfile();
  const stored = user ?? creation?.reply?.user;
  const changedOf = useChangedFields(stored, update);
  const { form, submit, state, dirty } = useWriteForm({
    schema: customerForm(phoneRegion()),
    defaultValues: { name: user?.name ?? '', phone: formatPhone(user?.phone ?? '') },
    write: creation && update.status === 'idle' ? creation : update,
    send: (values) =>
      stored
        ? update.send({ body: changedOf(values) })
        : creation?.send({ body: { ...values, role: 'customer', language } }),
    onSaved,
  });
  useLeaveGuard(dirty, state);

  return (
    <>
      <Body>
        <FormField
          form={form}
          name="name"
          next="phone"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus={!user}
        />
        <PhoneField form={form} name="phone" label={t('profile.phone')} onSubmitEditing={submit} />
        <Notice
          tone="primary"
          icon="privacy"
          title={t('profile.whoSeesTitle')}
          detail={t('profile.whoSees')}
        />
        {creation && <LegalLinks />}
      </Body>
      <SaveFooter write={state} onSave={submit} />
    </>
  );
}
