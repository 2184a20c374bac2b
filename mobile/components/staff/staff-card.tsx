import { displayEmail, type StaffMember } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Column,
  ConfirmDialog,
  IconButton,
  IconLine,
  Row,
  Text,
  toast,
  WriteNotice,
} from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { isUnconfirmed } from '@/store/attempts';
import { useRemoveStaff, useResendStaffInvitation } from '@/store/staff';

function InvitationState({ status, emailStatus, expiresOn }: StaffMember): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!expiresOn) return null;
  if (status === 'expired') {
    return (
      <IconLine icon="waiting" ink="warning">
        {t('staff.state.expired')}
      </IconLine>
    );
  }
  const hasFailed = emailStatus === 'failed' || emailStatus === 'rejected';
  return (
    <IconLine icon={hasFailed ? 'alert' : 'mail'} ink={hasFailed ? 'failure' : 'neutral'}>
      {t(`staff.state.${emailStatus}`, { day: format.day(expiresOn) })}
    </IconLine>
  );
}

export function StaffCard({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { id, name, status } = member;
  const ending = status === 'joined' ? 'remove' : 'withdraw';
  const [asking, setAsking] = useState(false);
  const removal = useRemoveStaff(id, () => toast(t(`staff.${ending}.done`, { name })));
  const resend = useResendStaffInvitation(id, ({ emailStatus }) => {
    if (emailStatus === 'sent') toast(t('staff.invitationSent'));
  });
  const isSettled = !isUnconfirmed(removal) && !isUnconfirmed(resend);
  const ask = (): void => setAsking(true);

  return (
    <Card>
      <Row>
        <Avatar name={name} />
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="detail" ink="neutral">
            {displayEmail(member.email)}
          </Text>
        </Column>
        {isSettled && status === 'joined' && (
          <IconButton icon="remove" label={t('staff.remove.label', { name })} onPress={ask} />
        )}
      </Row>
      {isSettled && <InvitationState {...member} />}
      <WriteNotice write={resend} />
      {!asking && <WriteNotice write={removal} />}
      {isSettled && status !== 'joined' && (
        <Row gap="sm" wrap>
          <Button
            compact
            variant="outline"
            label={t('staff.sendAgain')}
            busy={resend.status === 'sending'}
            style={styles.action}
            onPress={() => resend.send({ params: { id } })}
          />
          <Button
            compact
            variant="text"
            tone="danger"
            label={t('staff.withdraw.confirm')}
            style={styles.action}
            onPress={ask}
          />
        </Row>
      )}
      {asking && (
        <ConfirmDialog
          icon="remove"
          title={t(`staff.${ending}.question`, { name })}
          message={t(`staff.${ending}.consequence`)}
          confirmLabel={t(`staff.${ending}.confirm`)}
          write={removal}
          onConfirm={() => removal.send({ params: { id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
