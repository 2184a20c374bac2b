import type { Language } from '@ospiva/contract';
import type { ReactElement, ReactNode } from 'react';

import { Brand } from './brand';
import { Document } from './document';
import { RefusalNotice } from './form';
import { LanguageLinks } from './language-links';

export interface SiteContent {
  title: string;
  /** A sentence beneath the title. */
  lead?: string;
  /** CSS that only this page needs. */
  styles?: string;
  children?: ReactNode;
}

interface Props extends SiteContent {
  languages: readonly Language[];
  footer?: ReactNode;
}

/** The frame of every page that needs no sign-in. */
export function Site({ title, lead, styles, languages, footer, children }: Props): ReactElement {
  return (
    <Document title={title} styles={styles}>
      <div className="site">
        <header className="row spread">
          <Brand />
          <LanguageLinks offered={languages} />
        </header>
        <main className="stack">
          <div className="banner">
            <h1>{title}</h1>
            {lead && <p>{lead}</p>}
          </div>
          <RefusalNotice />
          {children}
        </main>
        {footer && <footer className="row links">{footer}</footer>}
      </div>
    </Document>
  );
}
