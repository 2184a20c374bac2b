import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { STYLESHEET_PATH } from '../assets';
import { hrefTo } from '../links';
import { useVisit } from '../page';
import { Mark } from './brand';

const ICON = `data:image/svg+xml,${encodeURIComponent(renderToStaticMarkup(<Mark />))}`;

interface Props {
  title: string;
  /** CSS that only this page needs. */
  styles?: string;
  children: ReactNode;
}

export function Document({ title, styles, children }: Props): ReactElement {
  const visit = useVisit();
  return (
    <html lang={visit.language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Ospiva`}</title>
        <link rel="icon" href={ICON} />
        <link rel="stylesheet" href={hrefTo(visit, STYLESHEET_PATH)} />
        {styles && <style>{styles}</style>}
      </head>
      <body>{children}</body>
    </html>
  );
}
