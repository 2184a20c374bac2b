import { isOpenStay, validateVoid, type Stay } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, toast, useConfirm } from '@/components/ui';
import { useWrite } from '@/store/writes';

import { DepartureSheet } from './departure-sheet';

/** What the host can still do to a stay. */
export function StayActions({ stay, onVoided }: { stay: Stay; onVoided(): void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [editing, setEditing] = useState(false);
  const voiding = useWrite('voidStay', () => {
    toast(t('stay.voided'));
    onVoided();
  });

  const canChange = isOpenStay(stay.status);
  const canVoid = validateVoid(stay) === null;
  if (!canChange && !canVoid) return null;

  const askToVoid = (): void =>
    confirm({
      title: t('stay.voidQuestion'),
      message: t('stay.voidExplanation'),
      confirmLabel: t('stay.void'),
      action: () => voiding.mutateAsync({ params: { id: stay.id } }),
    });
  return (
    <Row gap="sm" wrap>
      {canChange && (
        <Button
          compact
          variant="outline"
          label={t('stay.changeDeparture')}
          onPress={() => setEditing(true)}
        />
      )}
      {canVoid && (
        <Button compact variant="text" tone="danger" label={t('stay.void')} onPress={askToVoid} />
      )}
      {editing && <DepartureSheet stay={stay} onClose={() => setEditing(false)} />}
    </Row>
  );
}
