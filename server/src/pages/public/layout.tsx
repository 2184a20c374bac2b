import { LANGUAGES, PAGE_PATHS, type PageName } from '@ospiva/contract';
import type { ReactElement, ReactNode } from 'react';

import { hrefTo } from '../links';
import { useVisit } from '../page';
import { Brand } from '../parts/brand';
import { Document } from '../parts/document';
import { LanguageLinks } from '../parts/language-links';

/** A link to a public page, by its name, in the reader's language. */
export function PublicLink({ to, className }: { to: PageName; className?: string }): ReactElement {
  const visit = useVisit();
  const path = PAGE_PATHS[to];
  return (
    <a
      className={className}
      href={hrefTo(visit, path, { language: visit.language })}
      aria-current={path === visit.request.path ? 'page' : undefined}
    >
      {visit.t(`site.pages.${to}`)}
    </a>
  );
}

interface Props {
  title: string;
  /** A sentence beneath the title. */
  lead?: string;
  /** CSS that only this page needs. */
  styles?: string;
  children?: ReactNode;
}

export function PublicLayout({ title, lead, styles, children }: Props): ReactElement {
  return (
    <Document title={title} styles={styles}>
      <div className="site">
        <header className="row spread">
          <Brand />
          <LanguageLinks offered={LANGUAGES} />
        </header>
        <main className="stack">
          <div className="banner">
            <h1>{title}</h1>
            {lead && <p>{lead}</p>}
          </div>
          {children}
        </main>
        <footer className="row links">
          {(Object.keys(PAGE_PATHS) as PageName[]).map((name) => (
            <PublicLink key={name} to={name} />
          ))}
        </footer>
      </div>
    </Document>
  );
}
