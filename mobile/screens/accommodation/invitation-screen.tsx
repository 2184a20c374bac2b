import { invitationForm, type Agreement } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessHeading } from '@/components/businesses/business-heading';
import {
  Body,
  Button,
  Card,
  FailureNotice,
  Footer,
  FormField,
  Notice,
  Screen,
  toast,
} from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';
import { useWrite } from '@/store/writes';

export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const { merchant } = route.params;
  const invitation = useWrite('inviteMerchant');
  const showAgreement = ({ id, emailSent }: Agreement): void => {
    if (emailSent) toast(t('invite.sent'));
    navigation.reset({
      routes: [
        { name: 'Tabs', params: { screen: 'Agreements' } },
        { name: 'Agreement', params: { id } },
      ],
    });
  };
  const { form, submit, failure, saving, dirty } = useSchemaForm(
    invitationForm,
    { merchantId: merchant.id, message: '' },
    (body) => invitation.mutateAsync({ body }),
    showAgreement,
  );
  useLeaveGuard(dirty);

  return (
    <Screen title={t('invite.title')}>
      <Body>
        <Card onPress={() => navigation.navigate('Business', { id: merchant.id })}>
          <BusinessHeading business={merchant} />
        </Card>
        <FormField
          form={form}
          name="message"
          label={t('invite.message')}
          placeholder={t('invite.messageHint')}
          multiline
        />
        <Notice
          tone="primary"
          icon="mail"
          title={t('invite.nextTitle')}
          detail={t('invite.next')}
        />
      </Body>
      <Footer>
        <FailureNotice error={failure} />
        <Button icon="mail" label={t('invite.send')} busy={saving} onPress={submit} />
      </Footer>
    </Screen>
  );
}
