import { groupCode } from '@ospiva/contract';

import { expect } from '../support/fixtures';
import { tillWithBill } from '../support/steps';

const statuses = async (guest) => (await guest.read('/vouchers')).items.map(({ status }) => status);

export const cases = {
  lookUpVoucher: 'It changes nothing. It is a POST to keep the code out of the address.',

  async activateVoucher({ town, phoneOf }) {
    const { guest } = await town.scene();
    const phone = await phoneOf(guest);
    await phone.tap('Directory', 'tab');
    await phone.tap(/Trattoria/);
    await phone.see('Activate voucher');
    return {
      phone,
      send: () => phone.tap('Activate voucher'),
      happened: async () => (await statuses(guest)).join() === 'active',
      done: async () => phone.see(groupCode((await guest.read('/home')).activeVoucher.code)),
    };
  },

  async cancelVoucher({ town, phoneOf }) {
    const { guest } = await town.sceneWithVoucher();
    const phone = await phoneOf(guest);
    await phone.tap(/Show voucher/);
    await phone.tap('Cancel voucher');
    await phone.see('Keep my voucher');
    return {
      phone,
      send: () => phone.tap('Cancel voucher'),
      happened: async () => (await statuses(guest)).join() === 'cancelled',
      async done() {
        await phone.see('Merchants', 'Accommodations');
        await phone.tap('Home', 'tab');
        await phone.see('No active voucher');
      },
    };
  },

  async registerVoucher({ town, phoneOf }) {
    const { shop, till: phone } = await tillWithBill(town, phoneOf, '40,15');
    return {
      phone,
      send: () => phone.tap('Confirm'),
      happened: async () => (await shop.read('/home')).commissionOwed === '1.00',
      kept: () => expect(phone.field('Purchase amount')).toHaveValue('40,15'),
      done: () => phone.see('Your sale went through', '€4.02', '€36.13'),
    };
  },

  async correctAmount({ town, phoneOf }) {
    const { guest, shop, voucher } = await town.sceneWithVoucher();
    await town.register(shop, voucher);
    const phone = await phoneOf(shop);
    await phone.tap('Correct amount');
    await phone.fill('Purchase amount', '54');
    return {
      phone,
      send: () => phone.tap('Save'),
      happened: async () => (await guest.read('/home')).saved === '5.40',
      kept: () => expect(phone.field('Purchase amount')).toHaveValue('54'),
      done: () => phone.see('Amount corrected', '€54.00', '€48.60'),
    };
  },
};
