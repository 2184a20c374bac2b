import { LIMITS, staffForm } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_FIELD } from '@/components/sign-in/email-field';
import { StaffRights } from '@/components/staff/staff-rights';
import { Body, Footer, FormField, Screen, Text, toast, WriteButton } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useInviteStaff } from '@/store/staff';

export function InviteStaffScreen({
  navigation,
}: ScreenProps<EveryoneRoutes, 'InviteStaff'>): ReactNode {
  const { t } = useTranslation();
  const invitation = useInviteStaff();
  const { form, submit, state, dirty } = useWriteForm({
    schema: staffForm,
    defaultValues: { name: '', email: '' },
    write: invitation,
    send: (body) => invitation.send({ body }),
    onSaved({ emailStatus }) {
      // Otherwise the list says why the email did not go, and offers to send it again.
      if (emailStatus === 'sent') toast(t('staff.invitationSent'));
      navigation.goBack();
    },
  });
  useLeaveGuard(dirty, state);

  return (
    <Screen title={t('staff.invite')}>
      <Body>
        <Text ink="neutral">{t('staff.inviteDetail', { days: LIMITS.staffInvitationDays })}</Text>
        <FormField
          form={form}
          name="name"
          next="email"
          label={t('profile.name')}
          icon="person"
          autoFocus
          autoComplete="off"
          autoCapitalize="words"
        />
        <FormField
          {...EMAIL_FIELD}
          form={form}
          name="email"
          label={t('signIn.email')}
          hint={t('staff.emailHint')}
          autoComplete="off"
          onSubmitEditing={submit}
        />
        <StaffRights />
      </Body>
      <Footer>
        <WriteButton write={state} icon="send" label={t('staff.sendInvitation')} onPress={submit} />
      </Footer>
    </Screen>
  );
}
