import { customerForm, formatPhone, type Profile, type User } from '@ospiva/contract';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, FormField, Notice } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { SaveBar } from './save-bar';

interface Props {
  user?: User;
  save(values: { name: string; phone?: string | null }): Promise<Profile>;
  onDone(profile: Profile): void;
}

export function CustomerForm({ user, save, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, submit, failure, saving, dirty } = useSchemaForm(
    customerForm(getLocales()[0].regionCode),
    { name: user?.name ?? '', phone: formatPhone(user?.phone ?? '') },
    save,
    onDone,
  );
  useLeaveGuard(dirty);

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
        <FormField
          form={form}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submit}
        />
        <Notice
          tone="primary"
          icon="privacy"
          title={t('profile.whoSeesTitle')}
          detail={t('profile.whoSees')}
        />
      </Body>
      <SaveBar failure={failure} saving={saving} onSave={submit} />
    </>
  );
}
