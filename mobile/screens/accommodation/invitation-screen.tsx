import { invitationMessage, type Agreement } from '@ospiva/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyLimit } from '@/components/agreements/daily-limit';
import { InvitationFields } from '@/components/agreements/invitation-fields';
import { BusinessHeading } from '@/components/businesses/business-heading';
import { Body, Card, Footer, Screen, toast, WriteButton } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useInviteMerchant } from '@/store/invitations';

export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const { merchant } = route.params;
  const [sent, setSent] = useState<Agreement>();
  const write = useInviteMerchant(merchant.id, setSent);
  const showAgreement = ({ id, emailSent }: Agreement): void => {
    if (emailSent) toast(t('invite.sent'));
    navigation.reset({
      routes: [
        { name: 'Tabs', params: { screen: 'Agreements' } },
        { name: 'Agreement', params: { id } },
      ],
    });
  };
  const { form, submit, state, dirty } = useWriteForm({
    schema: invitationMessage,
    defaultValues: { message: write.request?.body.message ?? '' },
    write,
    send: ({ message }) => write.send({ body: { merchantId: merchant.id, message } }),
  });
  // An invitation cannot be changed once it has gone, so later edits are no reason to stay.
  useLeaveGuard(dirty && !sent, state);
  const finish = useEffectEvent(showAgreement);
  useEffect(() => {
    if (sent) finish(sent);
  }, [sent]);

  return (
    <Screen title={t('invite.title')}>
      <Body>
        <Card onPress={() => navigation.navigate('Business', { id: merchant.id })}>
          <BusinessHeading business={merchant} />
        </Card>
        <InvitationFields form={form} />
      </Body>
      <Footer>
        {failedWith(write.error, 'too_many_invitations') ? (
          <DailyLimit reached />
        ) : (
          <WriteButton write={state} icon="mail" label={t('invite.send')} onPress={submit} />
        )}
      </Footer>
    </Screen>
  );
}
