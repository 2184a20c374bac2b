import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconPlate, Row, Text, useConfirm } from '@/components/ui';
import { failureText } from '@/i18n/errors';
import type { WriteState } from '@/store/use-write';

const LOOKS = {
  unsent: { name: 'offline', tone: 'failure' },
  unconfirmed: { name: 'waiting', tone: 'warning' },
  refused: { name: 'alert', tone: 'danger' },
  done: { name: 'done', tone: 'success' },
} as const;

interface Props {
  kind: 'sale' | 'checkIn';
  write: WriteState;
  /** Which sale or check-in it is, a line at a time. */
  lines: string[];
  onOpen(): void;
}

/** A sale or a check-in that waits on Home to be finished or discarded. */
export function WaitingCard({ kind, write, lines, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const status =
    write.status === 'sending' || write.status === 'idle' ? 'unconfirmed' : write.status;
  const confirm = useConfirm(status);
  const isOpen = status === 'unsent' || status === 'unconfirmed';

  const discard = (): void => {
    if (!isOpen) return write.dismiss();
    confirm({
      icon: 'remove',
      title: t(`waiting.${kind}.discardQuestion`),
      message: t(`waiting.discarding.${status}`),
      confirmLabel: t('waiting.discard'),
      action: write.dismiss,
    });
  };

  return (
    <Card tone={LOOKS[status].tone}>
      <Row accessible>
        <IconPlate {...LOOKS[status]} />
        <Column fill>
          <Text variant="strong">{t(`waiting.${kind}.${status}`)}</Text>
          {lines.map((line) => (
            <Text key={line} variant="detail" ink="neutral" numberOfLines={2}>
              {line}
            </Text>
          ))}
          {status === 'refused' && write.error && (
            <Text variant="detail" ink="danger">
              {failureText(write.error)}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {status !== 'refused' && (
          <Button compact label={t(isOpen ? 'waiting.finish' : 'waiting.open')} onPress={onOpen} />
        )}
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t(isOpen ? 'waiting.discard' : 'common.close')}
          disabled={write.status === 'sending'}
          onPress={discard}
        />
      </Row>
    </Card>
  );
}
