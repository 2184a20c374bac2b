import { isOpenStay, validateVoid, type Stay } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text, WriteNotice } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { isInDoubt } from '@/store/attempts';
import { useChangeStayDates, useVoidStay } from '@/store/stays';

import { DatesSheet } from './dates-sheet';

/** What the host can still do to a stay, and why it can no longer be voided. */
export function StayActions({ stay, onVoid }: { stay: Stay; onVoid(): void }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const change = useChangeStayDates(stay.id);
  const voiding = useVoidStay(stay.id);

  const canChange = isOpenStay(stay.status) && !stay.customer.deleted;
  const cannotVoid = validateVoid(stay);
  if (!isOpenStay(stay.status) && cannotVoid) return null;

  const inDoubt = isInDoubt(change) || isInDoubt(voiding);
  return (
    <>
      {!editing && <WriteNotice write={change} doubt={t('stay.changeDoubt')} />}
      <WriteNotice write={voiding} doubt={t('stay.voidDoubt')} />
      <Row gap="sm" wrap>
        {canChange && (
          <Button
            compact
            variant="outline"
            label={t(stay.status === 'upcoming' ? 'checkIn.changeDates' : 'stay.changeDeparture')}
            disabled={inDoubt}
            onPress={() => setEditing(true)}
          />
        )}
        <Button
          compact
          variant="text"
          tone="danger"
          label={t('stay.void')}
          disabled={inDoubt || cannotVoid !== null}
          onPress={onVoid}
        />
      </Row>
      {cannotVoid && (
        <Text variant="caption" ink="neutral">
          {errorText(cannotVoid)}
        </Text>
      )}
      {editing && canChange && <DatesSheet stay={stay} onClose={() => setEditing(false)} />}
    </>
  );
}
