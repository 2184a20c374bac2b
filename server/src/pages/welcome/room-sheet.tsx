import { LANGUAGES } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { PartnerTicket, Steps } from './parts';
import { roomSheetStyles } from './styles';
import type { Welcome } from '../../features/welcome/service';
import { translator } from '../../i18n';
import { hrefTo } from '../links';
import { useVisit } from '../page';
import { Brand } from '../parts/brand';
import { Document } from '../parts/document';

/** A file of its own, since the content security policy allows no inline script. */
export const PRINT_SCRIPT = {
  path: '/assets/print.js',
  source: "document.querySelector('button').addEventListener('click', () => window.print());",
};

/** As many as fit on the sheet. */
const PARTNERS_SHOWN = 6;

interface Props {
  welcome: Welcome;
  /** The QR of the guests' page, as SVG. */
  qr: string;
}

/** One A4 page. Nobody knows who will have the room, so it is in every language. */
export function RoomSheet({ welcome: { host, partners, url }, qr }: Props): ReactElement {
  const visit = useVisit();
  const { t } = visit;
  const languages = [...new Set([visit.language, ...LANGUAGES])];
  const shown = partners.filter(({ closedUntil }) => !closedUntil).slice(0, PARTNERS_SHOWN);
  return (
    <Document title={host.name} styles={roomSheetStyles}>
      <nav className="row spread">
        <p>{t('guestWelcome.sheet.hint')}</p>
        <button className="button ticket">{t('guestWelcome.sheet.print')}</button>
        <script src={hrefTo(visit, PRINT_SCRIPT.path)} />
      </nav>
      <main className="sheet">
        <header>
          <p>
            {languages.map((each) => translator(each)('guestWelcome.sheet.welcome')).join(' · ')}
          </p>
          <h1 className={host.name.length > 28 ? 'long' : undefined}>{host.name}</h1>
        </header>
        <img
          className="qr"
          src={`data:image/svg+xml,${encodeURIComponent(qr)}`}
          alt={t('guestWelcome.sheet.qr')}
        />
        <div className="languages">
          {languages.map((each) => (
            <section key={each} lang={each}>
              <h2>{translator(each)('guestWelcome.sheet.scan')}</h2>
              <Steps t={translator(each)} />
            </section>
          ))}
        </div>
        {shown.length > 0 && (
          <ul className="partners">
            {shown.map((partner) => (
              <PartnerTicket key={partner.id} partner={partner}>
                <small>{partner.conditions ?? partner.address}</small>
              </PartnerTicket>
            ))}
          </ul>
        )}
        <footer className="row spread">
          <Brand />
          <small className="typed">{url}</small>
        </footer>
      </main>
    </Document>
  );
}
