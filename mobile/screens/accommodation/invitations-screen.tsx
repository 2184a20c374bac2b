import { zodResolver } from '@hookform/resolvers/zod';
import {
  errorFromIssue,
  invitationMessage,
  type BusinessSummary,
  type InvitationMessage,
} from '@ospiva/contract';
import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BatchProgress, type BatchEntry } from '@/components/agreements/batch-progress';
import { DailyLimit } from '@/components/agreements/daily-limit';
import { InvitationFields } from '@/components/agreements/invitation-fields';
import { useResendEntry } from '@/components/agreements/use-resend-entry';
import { Avatar, Body, Button, Card, Footer, Row, Screen, Text } from '@/components/ui';
import { useBatch } from '@/hooks/use-batch';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { errorText } from '@/i18n/errors';
import type { AccommodationRoutes, ScreenProps } from '@/navigation/routes';
import { useInvitations } from '@/store/invitations';

const PICTURED = 5;

interface ComposeProps {
  merchants: BusinessSummary[];
  onSend(values: InvitationMessage): void;
}

function Compose({ merchants, onSend }: ComposeProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<InvitationMessage>({
    defaultValues: { message: '' },
    resolver: zodResolver(invitationMessage, {
      error: (issue) => errorText(errorFromIssue(issue)),
    }),
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <>
      <Body>
        <Card>
          <Row gap="sm">
            {merchants.slice(0, PICTURED).map((merchant) => (
              <Avatar key={merchant.id} {...merchant} size={44} />
            ))}
          </Row>
          <Text variant="detail" numberOfLines={3}>
            {merchants.map(({ name }) => name).join(', ')}
          </Text>
        </Card>
        <DailyLimit planned={merchants.length} />
        <InvitationFields form={form} />
      </Body>
      <Footer>
        <Button
          icon="mail"
          label={t('invite.sendMany', { count: merchants.length })}
          onPress={form.handleSubmit(onSend)}
        />
      </Footer>
    </>
  );
}

/** Invites several merchants with one message. Each gets an agreement of its own. */
export function InvitationsScreen({
  navigation,
  route,
}: ScreenProps<AccommodationRoutes, 'Invitations'>): ReactNode {
  const { t } = useTranslation();
  const { merchants } = route.params;
  const invitations = useInvitations();
  const resendEntryOf = useResendEntry();
  const batch = useBatch();
  const [sent, setSent] = useState<InvitationMessage>();

  const entryOf = (business: BusinessSummary, { message }: InvitationMessage): BatchEntry => {
    const write = invitations.of(business.id);
    if (write.reply) return resendEntryOf(write.reply);
    const body = { merchantId: business.id, message };
    return { business, write, done: false, send: () => write.send({ body }) };
  };
  const start = (values: InvitationMessage): void => {
    setSent(values);
    void batch.run(merchants.map((merchant) => entryOf(merchant, values).send));
    // Back must not lead to the selection that has just been sent.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'InviteMerchant');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };

  return (
    <Screen title={t('invite.titleMany', { count: merchants.length })}>
      {sent ? (
        <BatchProgress
          action="invite"
          entries={merchants.map((each) => entryOf(each, sent))}
          batch={batch}
        />
      ) : (
        <Compose merchants={merchants} onSend={start} />
      )}
    </Screen>
  );
}
