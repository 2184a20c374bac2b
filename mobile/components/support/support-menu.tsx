import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionTitle } from '@/components/ui';
import { useOpenPage } from '@/hooks/use-open-page';

export function SupportMenu(): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <>
      <SectionTitle>{t('support.title')}</SectionTitle>
      <MenuRow
        icon="help"
        title={t('support.help')}
        detail={t('support.helpDetail')}
        onPress={() => openPage('support')}
      />
      <MenuRow icon="document" title={t('support.terms')} onPress={() => openPage('terms')} />
      <MenuRow icon="privacy" title={t('support.privacy')} onPress={() => openPage('privacy')} />
    </>
  );
}
