import type { Session } from '@ospiva/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconPlate, Row, Text, toast } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useSignOutPhone } from '@/store/phones';

import { ConfirmedAction } from './confirmed-action';

export function PhoneCard({
  phone: { id, current, deviceModel, lastUsedAt },
}: {
  phone: Session;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const signOut = useSignOutPhone(id, () => toast(t('phones.signedOut')));
  const model = deviceModel ?? t('phones.unknownModel');
  const when = format.clock(dayjs(lastUsedAt).format('YYYY-MM-DDTHH:mm'));
  return (
    <Card>
      <Row>
        <IconPlate name="phones" tone={current ? 'success' : 'primary'} shape="pebble" size={48} />
        <Column fill>
          <Text variant="strong">{model}</Text>
          <Text variant="detail" ink={current ? 'success' : 'neutral'}>
            {current ? t('phones.current') : t('phones.lastUsed', { when })}
          </Text>
        </Column>
      </Row>
      {!current && (
        <ConfirmedAction
          control={(ask) => (
            <Button
              compact
              variant="outline"
              tone="neutral"
              icon="signOut"
              label={t('phones.signOut')}
              onPress={ask}
            />
          )}
          icon="signOut"
          title={t('phones.question', { model })}
          message={t('phones.consequence')}
          confirmLabel={t('phones.signOut')}
          write={signOut}
          onConfirm={() => signOut.send({ params: { id } })}
        />
      )}
    </Card>
  );
}
