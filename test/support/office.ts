import { ownNetwork } from './town';
import { addAdministrator } from '../../server/src/features/administrators/service';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#x27;': "'", '&amp;': '&' };

/** A page's words, with single spaces between them. */
function textOf(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&[^;]+;/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ');
}

/** A browser with no screen: it keeps cookies, sends forms and follows redirects. */
export function visitor(url, usualHeaders = {}) {
  const cookies = new Map();
  const network = ownNetwork();

  async function open(path, { headers = {}, ...request } = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(url + path, {
      ...request,
      headers: { cookie, ...network, ...usualHeaders, ...headers },
      redirect: 'manual',
    });
    const setCookies = response.headers.getSetCookie();
    for (const line of setCookies) cookies.set(...line.split(/[=;]/, 2));
    const html = await response.text();
    const next = response.headers.get('location');
    if (next) return { ...(await open(next)), setCookies };
    const { status } = response;
    return { path, status, headers: response.headers, setCookies, html, text: textOf(html) };
  }

  return {
    cookies,
    open,
    read: async (path) => (await open(path)).text,
    submit: (path, form, fields = {}, headers = {}) =>
      open(path, { method: 'POST', body: new URLSearchParams({ form, ...fields }), headers }),
  };
}

export async function newAdministrator(server, email = server.town.newEmail()) {
  await addAdministrator({ ...server.administrator, now: server.now() }, email);
  return email;
}

/** A new administrator's browser, signed in by code. */
export async function signedInAdministrator(server) {
  const email = await newAdministrator(server);
  const browser = visitor(server.url);
  await browser.submit('/office/sign-in', 'sendCode', { email });
  const code = await server.town.lastCode(email);
  const { setCookies } = await browser.submit('/office/sign-in', 'enterCode', { email, code });
  return { ...browser, email, setCookies };
}

/** A page's address, for one business and one batch of payment requests. */
export function addressOf({ path }, { businessId, batchId }) {
  return path.replace(':id', path.startsWith('/office/requests') ? batchId : businessId);
}
