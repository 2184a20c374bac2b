import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Footer, Text } from '@/components/ui';

interface Props {
  failure: Error | null;
  /** Points to errors at fields that may have scrolled out of sight. */
  invalid?: boolean;
  saving: boolean;
  onSave(): void;
}

export function SaveBar({ failure, invalid, saving, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      <FailureNotice error={failure} />
      {invalid && (
        <Text variant="caption" ink="danger" centered>
          {t('profile.checkFields')}
        </Text>
      )}
      <Button label={t('common.save')} busy={saving} onPress={onSave} />
    </Footer>
  );
}
