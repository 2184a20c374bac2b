import { setOfficeCookie, clearCookie } from './cookie';
import { OFFICE_LANGUAGES, SIGN_IN_PATH, type OfficeVisit } from './visit';
import { sendOfficeCode, signInToOffice } from '../../features/administrators/sign-in';
import { readForm } from '../../read-form';
import { hrefTo } from '../links';
import type { Page } from '../page';
import { Card } from '../parts/card';
import { addressForm, codeForm, CodeForms } from '../parts/code-forms';
import { Site } from '../parts/site';

export const signInPage: Page = {
  path: SIGN_IN_PATH,
  view: async ({ t, request }) => (
    <Site title={t('office.name')} lead={t('office.signIn.lead')} languages={OFFICE_LANGUAGES}>
      {request.query.unsaved && <p className="notice warning">{t('office.signIn.unsaved')}</p>}
      <Card>
        <CodeForms
          sentTo={(email) => t('office.signIn.sent', { email })}
          submit={t('office.signIn.submit')}
          look="ticket"
        />
      </Card>
    </Site>
  ),
  forms: {
    async sendCode(visit) {
      const { request, language } = visit;
      const { email } = readForm(addressForm, request.body);
      await sendOfficeCode(visit, { email, language }, request.ip ?? '');
      return signInPage.view(visit);
    },
    async enterCode(visit) {
      const { request, response } = visit;
      const typed = readForm(codeForm, request.body);
      setOfficeCookie(response, await signInToOffice(visit, typed, request.ip ?? ''));
      response.redirect(303, hrefTo(visit, '/office'));
    },
  },
};

export async function signOut(visit: OfficeVisit): Promise<void> {
  await visit.db.administrators.deleteSession(visit.sessionHash);
  clearCookie(visit.response, 'session');
  visit.response.redirect(303, hrefTo(visit, SIGN_IN_PATH));
}
