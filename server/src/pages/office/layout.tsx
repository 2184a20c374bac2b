import { displayEmail } from '@ospiva/contract';
import type { ReactElement, ReactNode } from 'react';

import { Link } from './parts/navigation';
import { OFFICE_LANGUAGES, useOffice } from './visit';
import { Brand } from '../parts/brand';
import { Document } from '../parts/document';
import { Form, RefusalNotice } from '../parts/form';
import { LanguageLinks } from '../parts/language-links';

const MENU = {
  overview: '/office',
  balances: '/office/balances',
  statements: '/office/statements',
  businesses: '/office/businesses',
  reports: '/office/reports',
  accounts: '/office/accounts',
  settings: '/office/settings',
  log: '/office/log',
};
type Section = keyof typeof MENU;

interface Props {
  section: Section;
  /** In place of the section's name. */
  title?: string;
  /** Drawn beside the title. */
  badges?: ReactNode;
  children: ReactNode;
}

export function OfficeLayout({ section, title, badges, children }: Props): ReactElement {
  const { t, administrator, notice } = useOffice();
  const heading = title ?? t(`office.menu.${section}`);
  return (
    <Document title={heading}>
      <div className="office">
        <header>
          <Brand />
          <nav className="menu" aria-label={t('office.name')}>
            {(Object.keys(MENU) as Section[]).map((name) => (
              <Link key={name} to={MENU[name]} current={name === section}>
                {t(`office.menu.${name}`)}
              </Link>
            ))}
          </nav>
        </header>
        <main className="stack">
          <div className="row">
            <h1>{heading}</h1>
            {badges}
          </div>
          {notice && (
            <p role="status" className="notice success">
              {notice}
            </p>
          )}
          <RefusalNotice />
          {children}
        </main>
        <footer className="stack">
          <small>{displayEmail(administrator)}</small>
          <LanguageLinks offered={OFFICE_LANGUAGES} />
          <Form name="signOut" submit={t('office.signOut')} look="outline" />
        </footer>
      </div>
    </Document>
  );
}
