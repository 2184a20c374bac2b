import { expect } from '../support/fixtures';

export const cases = {
  async reportBusiness({ server, town, phoneOf }) {
    const { guest } = await town.scene();
    const phone = await phoneOf(guest);
    await phone.tap('Directory', 'tab');
    await phone.tap(/Trattoria/);
    await phone.tap('Report this listing');
    await phone.fill('What is wrong?', 'It closed last year');
    return {
      phone,
      send: () => phone.tap('Send report'),
      happened: async () => (await server.knex('reports')).length === 1,
      kept: () => expect(phone.field('What is wrong?')).toHaveValue('It closed last year'),
      done: () => phone.see('Report sent. Thank you.'),
    };
  },
};
