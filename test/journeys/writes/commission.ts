import { expect } from '../support/fixtures';

export const cases = {
  async emailStatement({ server, town, phoneOf }) {
    const { shop, voucher } = await town.sceneWithVoucher();
    await town.register(shop, voucher);
    const phone = await phoneOf(shop);
    await phone.tap(/Sales that Ospiva brought you/);
    await phone.see('Email me this statement');
    const statements = () => server.mailTo(shop.email).filter((mail) => mail.attachments);
    return {
      phone,
      send: () => phone.tap('Email me this statement'),
      happened: async () => statements().length > 0,
      async done() {
        await phone.see(`Statement sent to ${shop.email}`);
        expect(statements()).toHaveLength(1);
      },
    };
  },

  async saveBilling({ town, phoneOf }) {
    const { shop } = await town.scene();
    const phone = await phoneOf(shop);
    await phone.tap(/Add your billing details/);
    await phone.tap('Country, Italy');
    await phone.fill('Search countries', 'germ');
    await phone.tap('Germany', 'radio');
    await phone.fill('Legal name', 'Ponte S.r.l.');
    await phone.fill('VAT or tax number', 'de 136 695 976');
    await phone.fill('Postcode', '05018');
    return {
      phone,
      send: () => phone.tap('Save'),
      happened: async () =>
        (await shop.read(`/businesses/${shop.id}/billing`)).taxNumber === '136695976',
      kept: () => expect(phone.field('Legal name')).toHaveValue('Ponte S.r.l.'),
      async done() {
        await phone.see('Billing details saved', 'Commission owed');
        await expect(phone.text('Add your billing details')).toHaveCount(0);
      },
    };
  },
};
