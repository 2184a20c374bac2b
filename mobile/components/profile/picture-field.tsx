import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Labelled, Row } from '@/components/ui';
import type { PictureDraft } from '@/store/pictures';

/** The buttons for a logo or a cover. The picture itself shows in the preview above them. */
export function PictureField({
  picture,
  onTouch,
}: {
  picture: PictureDraft;
  onTouch(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, uri, preparing, unreadable, write } = picture;
  const disabled = write.status === 'sending';
  const press = (action: () => void) => (): void => {
    onTouch();
    action();
  };
  return (
    <Labelled label={t(`${kind}.label`)} error={unreadable ? t('listing.unreadable') : undefined}>
      <Row wrap gap="xs">
        <Button
          compact
          variant="outline"
          icon={kind === 'cover' ? 'camera' : 'picture'}
          label={t(`${kind}.${uri ? 'replace' : 'choose'}`)}
          busy={preparing}
          disabled={disabled}
          onPress={press(picture.pick)}
        />
        {uri && (
          <Button
            compact
            variant="text"
            tone="danger"
            label={t(`${kind}.remove`)}
            disabled={disabled}
            onPress={press(picture.remove)}
          />
        )}
      </Row>
    </Labelled>
  );
}
