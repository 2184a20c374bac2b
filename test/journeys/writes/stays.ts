import { expect } from '../support/fixtures';
import { openCheckIn } from '../support/steps';

const departures = async (guest) =>
  (await guest.read('/home')).activeStays.map(({ departure }) => departure).join();

async function openGuest({ town, phoneOf }) {
  const { guest, host } = await town.scene();
  const phone = await phoneOf(host);
  await phone.tap('Guests', 'tab');
  await phone.tap(/Anna Keller Until/);
  return { guest, phone };
}

export const cases = {
  async checkIn({ town, phoneOf }) {
    const guest = await town.customer();
    const phone = await phoneOf(await town.host(), { camera: false });
    await openCheckIn(phone);
    await phone.fill("Guest's code", guest.code);
    return {
      phone,
      send: () => phone.tap('Check in'),
      happened: async () => (await departures(guest)) === '2027-08-13',
      kept: () => expect(phone.field("Guest's code")).toHaveValue(guest.code),
      done: () => phone.see('Check-in recorded', 'Anna Keller', '1 night'),
    };
  },

  async changeStayDates(fixtures) {
    const { guest, phone } = await openGuest(fixtures);
    await phone.tap('Change departure');
    await phone.fill('Departure', '2027-08-14');
    await phone.see('This shortens the stay');
    return {
      phone,
      send: () => phone.tap('Save'),
      happened: async () => (await departures(guest)) === '2027-08-14',
      kept: () => expect(phone.field('Departure')).toHaveValue('2027-08-14'),
      done: () => phone.see('Stay changed to 12 August – 14 August', '12 August – 14 August'),
    };
  },

  async voidStay(fixtures) {
    const { guest, phone } = await openGuest(fixtures);
    await phone.tap('Void stay');
    await phone.see('Void this stay?');
    return {
      phone,
      send: () => phone.tap('Void stay'),
      happened: async () => (await departures(guest)) === '',
      done: () => phone.see('Stay voided', 'No guests yet'),
    };
  },
};
