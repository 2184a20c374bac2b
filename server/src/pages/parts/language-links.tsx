import type { Language } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { LANGUAGE_NAMES } from '../language';
import { hrefHere } from '../links';
import { useVisit } from '../page';

export function LanguageLinks({ offered }: { offered: readonly Language[] }): ReactElement {
  const visit = useVisit();
  return (
    <nav className="row links" aria-label={visit.t('site.language')}>
      {offered.map((language) => (
        <a
          key={language}
          lang={language}
          href={hrefHere(visit, { language })}
          aria-current={language === visit.language || undefined}
        >
          {LANGUAGE_NAMES[language]}
        </a>
      ))}
    </nav>
  );
}
