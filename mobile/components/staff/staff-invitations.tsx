import type { StaffInvitation } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Column,
  Notice,
  Row,
  Text,
  VerifiedBadge,
  WriteButton,
} from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useJoinStaff } from '@/store/staff';

/** A new user's invitations, each joined with one tap. */
export function StaffInvitations({ invitations }: { invitations: StaffInvitation[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const joining = useJoinStaff();
  const wasTooLate = joining.attempts.some(
    ({ status, subject }) => status === 'refused' && !invitations.some(({ id }) => id === subject),
  );
  return (
    <>
      {wasTooLate && <Notice urgent tone="warning" icon="alert" title={t('staff.join.gone')} />}
      {invitations.map(({ id, name, business }) => (
        <Card key={id}>
          <Row>
            <Avatar {...business} size={56} />
            <Column fill gap="xs">
              <Text variant="strong">{business.name}</Text>
              <Text variant="detail" ink="neutral">
                {format.address(business)}
              </Text>
              <Row>
                <VerifiedBadge verified={business.verified} />
              </Row>
            </Column>
          </Row>
          <Text variant="detail">{t(`staff.join.${business.type}`, { name })}</Text>
          <WriteButton
            write={joining.of(id)}
            label={t('staff.join.label', { business: business.name })}
            onPress={() => joining.of(id).send({ params: { id } })}
          />
        </Card>
      ))}
    </>
  );
}
