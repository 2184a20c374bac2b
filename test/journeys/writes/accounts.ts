import { hire, inviteStaff } from '../../support/staff';
import { expect } from '../support/fixtures';

const isSignedOut = async (person) => (await person.get('/me')).status === 401;
const holds = (phone, label, value) => () => expect(phone.field(label)).toHaveValue(value);

async function openFromProfile(phone, row) {
  await phone.tap('Profile');
  await phone.tap(row);
  return phone;
}

const signingOut =
  (label, question) =>
  async ({ town, phoneOf }) => {
    const guest = await town.customer();
    const other = await town.signIn(guest.email);
    const phone = await openFromProfile(await phoneOf(guest), 'Signed-in phones');
    await phone.see('This phone');
    await phone.tap(label);
    await phone.see(question);
    return {
      phone,
      send: () => phone.tap(label),
      happened: () => isSignedOut(other),
      done: () => phone.see('Your account is signed in on this phone only.'),
    };
  };

export const cases = {
  refreshTokens: 'The client sends it by itself, and can repeat it.',
  signOut: 'The phone signs out at once, whatever becomes of the request.',

  endSession: signingOut('Sign out', 'Sign out Unknown model?'),
  endOtherSessions: signingOut('Sign out all others', 'Sign out every other phone?'),

  async requestSignInCode({ server, town, phoneOf }) {
    const [phone, email] = [await phoneOf(), town.newEmail()];
    await phone.tap('Sign in');
    await phone.fill('Email', email);
    return {
      phone,
      send: () => phone.tap('Send code'),
      happened: () => server.mailTo(email).length > 0,
      kept: holds(phone, 'Email', email),
      needsRetry: true,
      done: () => phone.see('Check your inbox'),
    };
  },

  async signIn({ server, town, phoneOf }) {
    const [phone, email] = [await phoneOf(), town.newEmail()];
    await phone.tap('Sign in');
    await phone.fill('Email', email);
    await phone.tap('Send code');
    await phone.see('Check your inbox');
    const typeCode = async () => {
      await phone.fill('Six-digit code', '');
      await phone.fill('Six-digit code', await town.lastCode(email));
    };
    return {
      phone,
      send: typeCode,
      happened: async () => (await server.knex('sessions')).length === 1,
      needsRetry: true,
      async done() {
        await phone.see('The try that got no answer may have used it up.');
        await phone.tap('Resend code');
        await phone.see('The code is on its way');
      },
    };
  },

  async createProfile({ town, phoneOf }) {
    const person = await town.signIn();
    const phone = await phoneOf(person);
    await phone.tap(/^Customer/);
    await phone.fill('Name', 'Anna');
    return {
      phone,
      send: () => phone.tap('Save'),
      happened: async () => (await person.get('/me')).status === 200,
      kept: holds(phone, 'Name', 'Anna'),
      done: () => phone.see('No active stay'),
    };
  },

  async changeEmail({ town, phoneOf }) {
    const [guest, email] = [await town.customer(), 'new@example.com'];
    const phone = await openFromProfile(await phoneOf(guest), /^Change email/);
    await phone.fill('New email', email);
    await phone.tap('Send both codes');
    await phone.see('Check both inboxes');
    for (const each of [guest.email, email]) {
      await phone.fill(`Code sent to ${each}`, await town.lastCode(each));
    }
    return {
      phone,
      send: () => phone.tap('Change address'),
      happened: async () => (await guest.read('/me')).user.email === email,
      kept: holds(phone, `Code sent to ${email}`, await town.lastCode(email)),
      done: () => phone.see('Email address changed', email),
    };
  },

  async deleteAccount({ town, phoneOf }) {
    const guest = await town.customer();
    const phone = await openFromProfile(await phoneOf(guest), 'Delete account');
    await phone.see('Keep my account');
    return {
      phone,
      send: () => phone.tap('Delete account'),
      happened: () => isSignedOut(guest),
      done: () => phone.see('Account deleted', 'Sign in'),
    };
  },

  async inviteStaff({ server, town, phoneOf }) {
    const phone = await openFromProfile(await phoneOf(await town.merchant()), /^Staff/);
    await phone.tap('Invite staff');
    await phone.fill('Name', 'Marco');
    await phone.fill('Email', 'marco@example.com');
    return {
      phone,
      send: () => phone.tap('Send invitation'),
      happened: () => server.mailTo('marco@example.com').length === 1,
      kept: holds(phone, 'Name', 'Marco'),
      done: () => phone.see('Marco', 'Email sent. Valid until 19 August'),
    };
  },

  async resendStaffInvitation({ server, town, phoneOf }) {
    const shop = await town.merchant();
    const { email } = await inviteStaff(town, shop);
    await server.travel('2027-08-20T10:00:00Z', shop);
    const phone = await openFromProfile(await phoneOf(shop), /^Staff/);
    await phone.see('The invitation has expired');
    return {
      phone,
      send: () => phone.tap('Send again'),
      happened: () => server.mailTo(email).length === 2,
      done: () => phone.see('Email sent. Valid until 27 August'),
    };
  },

  async removeStaff({ town, phoneOf }) {
    const shop = await town.merchant();
    const waiter = await hire(town, shop);
    const phone = await openFromProfile(await phoneOf(shop), /^Staff/);
    await phone.tap('Remove Marco Rossi');
    return {
      phone,
      send: () => phone.tap('Remove'),
      happened: () => isSignedOut(waiter),
      done: () => phone.see('No staff yet'),
    };
  },

  async joinStaff({ town, phoneOf }) {
    const person = await town.signIn((await inviteStaff(town, await town.host())).email);
    const phone = await phoneOf(person);
    await phone.see("You're invited");
    return {
      phone,
      send: () => phone.tap('Join Casa Lucia as staff'),
      happened: async () => (await person.get('/me')).status === 200,
      done: () => phone.see('Guests in house'),
    };
  },
};
