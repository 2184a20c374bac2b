import { LANGUAGES } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Sheet } from '@/components/ui';
import { chooseLanguage, useLanguage } from '@/i18n';
import { useRuntime } from '@/store/runtime';

interface Props {
  /** Draws the control that opens the choice. */
  children(languageName: string, open: () => void): ReactNode;
}

export function LanguageChoice({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const current = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      {children(t(`languages.${current}`), () => setOpen(true))}
      {open && (
        <Sheet title={t('profile.language')} onClose={() => setOpen(false)}>
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              role="radio"
              icon="globe"
              label={t(`languages.${language}`)}
              selected={language === current}
              onPress={() => {
                void chooseLanguage(device.cacheStorage, language);
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
