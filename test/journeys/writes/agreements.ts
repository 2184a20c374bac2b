import { expect } from '../support/fixtures';

const only = async (party) => (await party.read('/agreements')).items[0];

export const cases = {
  async inviteMerchant({ town, phoneOf }) {
    const [host] = await Promise.all([town.host(), town.merchant()]);
    const phone = await phoneOf(host);
    await phone.tap('Agreements', 'tab');
    await phone.tap('Invite merchant');
    await phone.tap(/Trattoria/, 'checkbox');
    await phone.tap('Continue with 1');
    await phone.fill('Message (optional)', 'Ciao!');
    return {
      phone,
      send: () => phone.tap('Send invitation'),
      happened: async () => (await only(host))?.message === 'Ciao!',
      kept: () => expect(phone.field('Message (optional)')).toHaveValue('Ciao!'),
      done: () => phone.see('Pending', 'You sent the invitation'),
    };
  },

  async moveAgreement({ town, phoneOf }) {
    const [host, shop] = await Promise.all([town.host(), town.merchant()]);
    await town.invite(host, shop);
    const phone = await phoneOf(shop);
    await phone.tap(/Agreements/, 'tab');
    await phone.tap(/Casa Lucia/);
    await phone.see('Accept');
    return {
      phone,
      send: () => phone.tap('Accept'),
      happened: async () => (await only(shop)).status === 'active',
      done: () => phone.see('You accepted', 'End agreement'),
    };
  },

  async resendInvitation({ server, town, phoneOf }) {
    const [host, shop] = await Promise.all([town.host(), town.merchant()]);
    server.mailWorks = false;
    await town.invite(host, shop);
    server.mailWorks = true;
    const phone = await phoneOf(host);
    await phone.tap(/Agreements/, 'tab');
    await phone.see('Email not sent — retry');
    return {
      phone,
      send: () => phone.tap('Email not sent — retry'),
      happened: async () => (await only(host)).emailSent,
      async done() {
        await expect(phone.control(/retry/i)).toHaveCount(0);
        await expect(phone.control('Agreements', 'tab')).toBeVisible();
      },
    };
  },
};
