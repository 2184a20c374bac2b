import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, Text, WriteButton } from '@/components/ui';
import type { WriteState } from '@/store/use-write';

interface Props {
  write: WriteState;
  /** Points to errors at fields that may have scrolled out of sight. */
  invalid?: boolean;
  busy?: boolean;
  onSave(): void;
}

export function SaveFooter({ write, invalid, busy, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      {invalid && (
        <Text variant="caption" ink="danger" centered>
          {t('listing.checkFields')}
        </Text>
      )}
      <WriteButton write={write} label={t('common.save')} busy={busy} onPress={onSave} />
    </Footer>
  );
}
