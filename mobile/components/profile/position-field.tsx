import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconLine, Labelled, Row } from '@/components/ui';
import { findPosition } from '@/services/location';
import { useRuntime } from '@/store/runtime';

interface Props {
  lat?: number | null;
  lng?: number | null;
  onChange(lat: number | null, lng: number | null): void;
}

export function PositionField({ lat = null, lng = null, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const locating = useMutation({
    mutationFn: () => findPosition('ask'),
    onSuccess: ({ position }) => position && onChange(position.lat, position.lng),
  });
  const failure = locating.data?.failure;
  const isSet = lat !== null && lng !== null;

  return (
    <Labelled
      label={t('position.label')}
      hint={t('position.hint')}
      error={failure && t(`position.${failure}`)}
    >
      {isSet && (
        <IconLine icon="done" ink="success">
          {t('position.set', { lat: lat.toFixed(4), lon: lng.toFixed(4) })}
        </IconLine>
      )}
      <Row gap="xs" wrap>
        <Button
          compact
          variant="outline"
          icon="position"
          label={t('position.useCurrent')}
          busy={locating.isPending}
          onPress={locating.mutate}
        />
        {isSet && (
          <Button
            compact
            variant="text"
            tone="danger"
            label={t('position.remove')}
            onPress={() => onChange(null, null)}
          />
        )}
        {failure === 'denied' && (
          <Button
            compact
            variant="text"
            label={t('common.openSettings')}
            onPress={device.openSettings}
          />
        )}
      </Row>
    </Labelled>
  );
}
