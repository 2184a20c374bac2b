import { client, ok } from './client';

const PLACE = { address: 'Via Roma 1', city: 'Orvieto', description: '', timeZone: 'Europe/Rome' };

/** Says that a request came through a proxy from a documentation network of its own. */
export function ownNetwork() {
  return { 'X-Forwarded-For': `2001:db8:${crypto.randomUUID().slice(4, 13).replace('-', ':')}::1` };
}

/** Makes people and records through the API. `server` gives `url`, `now()` and `mailTo(email)`. */
export function townOn(server) {
  const day = (offset = 0) => {
    const today = server.now().toLocaleDateString('sv', { timeZone: PLACE.timeZone });
    return new Date(Date.parse(today) + offset * 86_400_000).toISOString().slice(0, 10);
  };
  const newEmail = () => `${crypto.randomUUID()}@example.com`;
  const lastCode = async (email) => /\d{6}/.exec((await server.mailTo(email)).at(-1).subject)[0];

  async function requestCode(email) {
    await ok(client(server.url).post('/auth/code', { email }, ownNetwork()));
    return lastCode(email);
  }

  async function signIn(email = newEmail()) {
    const code = await requestCode(email);
    const session = await ok(client(server.url).post('/auth/session', { email, code }));
    return { ...client(server.url, session.accessToken), ...session, email };
  }

  async function join(form) {
    const person = await signIn();
    const { user, business } = await ok(person.post('/me', form));
    return { ...person, user, business, id: (business ?? user).id, code: user.customerCode };
  }

  const customer = (fields = {}) => join({ role: 'customer', name: 'Anna Keller', ...fields });
  const host = (fields = {}) =>
    join({ role: 'accommodation', business: { ...PLACE, name: 'Casa Lucia', ...fields } });
  const merchant = (fields = {}) => {
    const terms = { name: 'Trattoria del Ponte', category: 'restaurant', discountPercent: 10 };
    return join({ role: 'merchant', business: { ...PLACE, ...terms, ...fields } });
  };

  const invite = (from, to, message?) =>
    ok(from.post('/agreements', { merchantId: to.id, message }));
  const partner = async (from, to) =>
    ok(to.patch(`/agreements/${(await invite(from, to)).id}`, { status: 'active' }));
  const checkIn = (at, guest, arrival = day(), departure = day(3)) =>
    ok(at.post('/stays', { customerCode: guest.code, arrival, departure }));
  const activate = (guest, at, replacesVoucherId?) =>
    ok(guest.post('/vouchers', { merchantId: at.id, replacesVoucherId }));
  const register = (at, { id, code }, purchaseAmount = '45.00') =>
    ok(at.post(`/vouchers/${id}/register`, { code, purchaseAmount }));

  async function partnerOf(from, fields = {}) {
    const shop = await merchant(fields);
    await partner(from, shop);
    return shop;
  }

  /** A guest staying with a host who is partnered with a 10% shop. */
  async function scene() {
    const [guest, inn, shop] = await Promise.all([customer(), host(), merchant()]);
    const [agreement, stay] = await Promise.all([partner(inn, shop), checkIn(inn, guest)]);
    return { guest, host: inn, shop, agreement, stay };
  }

  async function sceneWithVoucher() {
    const made = await scene();
    return { ...made, voucher: await activate(made.guest, made.shop) };
  }

  /** Gives people fresh tokens, after the clock has moved past their last ones. */
  async function refresh(...people) {
    for (const person of people) {
      const { refreshToken } = person;
      const tokens = await ok(client(server.url).post('/auth/refresh', { refreshToken }));
      Object.assign(person, tokens, client(server.url, tokens.accessToken));
    }
  }

  return {
    ...{ day, newEmail, lastCode, requestCode, signIn, refresh, customer, host, merchant },
    ...{ invite, partner, partnerOf, checkIn, activate, register, scene, sceneWithVoucher },
  };
}
