import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer, ProgressBar, Text, WriteButton } from '@/components/ui';
import { isInDoubt } from '@/store/attempts';
import type { PictureDraft } from '@/store/pictures';

/** Takes the Save button's place while a picture is going up, or has failed to. */
export function PictureFooter({
  picture,
  onRetry,
}: {
  picture: PictureDraft;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, write, progress, discard } = picture;
  const sending = write.status === 'sending' || write.status === 'idle';
  return (
    <Footer>
      {sending && (
        <ProgressBar label={t(`${kind}.saving`)} value={Math.round(progress * 100)} total={100} />
      )}
      {!sending && !isInDoubt(write) && <Text variant="label">{t(`${kind}.failed`)}</Text>}
      <WriteButton
        write={write}
        doubt={t(`${kind}.doubt`)}
        icon="retry"
        label={t(sending ? 'common.save' : `${kind}.retry`)}
        onPress={onRetry}
      />
      {!sending && (
        <Button variant="text" tone="neutral" label={t(`${kind}.skip`)} onPress={discard} />
      )}
    </Footer>
  );
}
