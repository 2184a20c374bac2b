import { LANGUAGES, PAGE_PATHS, type PageName } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { hrefTo } from '../links';
import { useVisit } from '../page';
import { Site, type SiteContent } from '../parts/site';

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

export function PublicLayout(content: SiteContent): ReactElement {
  const links = (Object.keys(PAGE_PATHS) as PageName[]).map((name) => (
    <PublicLink key={name} to={name} />
  ));
  return <Site {...content} languages={LANGUAGES} footer={links} />;
}
