import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

// Not from the index, because a failure's notice, which is part of it, draws this button.
import { Button } from '@/components/ui/button';
import { useOpenPage } from '@/hooks/use-open-page';

/** Goes wherever the app says to contact the administrator. */
export function ContactButton(): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <Button
      compact
      role="link"
      variant="outline"
      icon="help"
      label={t('support.contact')}
      onPress={() => openPage('support')}
    />
  );
}
