import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';

const { api, town } = await startApi();

const tryCheckIn = (host, customerCode, arrival = town.day(), departure = town.day(2)) =>
  host.post('/stays', { customerCode, arrival, departure });

test('a check-in shows on both Homes, however the code was typed', async () => {
  const [host, guest] = await Promise.all([town.host(), town.customer()]);
  const typed = guest.code.toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l').split('').join(' -');
  const stay = await ok(tryCheckIn(host, typed));
  expect(stay).toMatchObject({ status: 'active', customer: { name: 'Anna Keller' } });
  expect(JSON.stringify(stay)).not.toContain(guest.code);
  expect((await guest.read('/home')).activeStays).toEqual([{ ...stay, checkedInBy: null }]);

  await town.checkIn(host, await town.customer(), town.day(-1));
  await town.checkIn(host, await town.customer(), town.day(1));
  expect(await host.read('/home')).toMatchObject({ guestsInHouse: 2, arrivalsToday: 1 });
  expect((await host.read('/customers?presence=inHouse')).items).toHaveLength(2);
  expect((await host.read('/customers?presence=arriving')).items).toMatchObject([{ id: guest.id }]);
});

test.each([
  ['2027-06-01', '2027-07-31', '201'],
  ['2027-06-01', '2027-08-01', '422 stay_too_long'],
  ['2027-06-02', '2027-06-02', '201'],
  ['2027-06-03', '2027-06-02', '422 departure_before_arrival'],
  ['2027-05-31', '2027-06-05', '422 arrival_too_early'],
])('at 00:30 on 2 June in Rome, %s to %s gives %s', async (arrival, departure, expected) => {
  await api.travel('2027-06-01T22:30:00Z');
  const [host, guest] = await Promise.all([town.host(), town.customer()]);
  expect((await host.read('/home')).today).toBe('2027-06-02');
  expect(await outcome(tryCheckIn(host, guest.code, arrival, departure))).toBe(expected);
});

test("a stay's status follows the accommodation's calendar with no timer", async () => {
  const [host, guest] = await Promise.all([town.host(), town.customer()]);
  await town.checkIn(host, guest, '2027-08-13', '2027-08-15');
  expect((await guest.read('/home')).nextStay.arrival).toBe('2027-08-13');

  const statuses = [];
  for (const instant of ['12T21:59:59', '12T22:00:00', '15T21:59:59', '15T22:00:00']) {
    await api.travel(`2027-08-${instant}Z`, host);
    statuses.push((await host.read(`/customers/${guest.id}`)).stays[0].status);
  }
  expect(statuses).toEqual(['upcoming', 'active', 'active', 'ended']);
});

test('stays at one accommodation that share a day overlap; at two they do not', async () => {
  const { host, guest, stay } = await town.scene();
  const { status, body } = await tryCheckIn(host, guest.code, '2027-08-15', '2027-08-18');
  expect(status).toBe(409);
  expect(body.message).toBe('Anna Keller already has a stay here from 2027-08-12 to 2027-08-15');
  expect(body.details.stayId).toBe(stay.id);
  await town.checkIn(await town.host(), guest, '2027-08-15', '2027-08-18');

  await town.checkIn(host, guest, '2027-08-16', '2027-08-18');
  expect(await outcome(host.patch(`/stays/${stay.id}`, { departure: '2027-08-16' }))).toBe(
    '409 stay_overlaps',
  );
});

test("a changed departure obeys the date rules and moves the voucher's expiry", async () => {
  const { host, guest, stay } = await town.sceneWithVoucher();
  const change = (departure) => outcome(host.patch(`/stays/${stay.id}`, { departure }));
  await api.travel('2027-08-14T10:00:00Z', host, guest);

  expect(await change('2027-08-13')).toBe('422 departure_in_past');
  expect(await change('2027-10-12')).toBe('422 stay_too_long');
  expect(await change('2027-08-14')).toBe('200');
  expect((await guest.read('/home')).activeVoucher).toMatchObject({
    expiresOn: '2027-08-14',
    expiresAt: '2027-08-14T21:59:59.999Z',
  });

  await api.travel('2027-08-14T22:00:00Z', host);
  expect(await change('2027-08-20')).toBe('409 stay_closed');
});

test('a voucher in any state blocks voiding', async () => {
  const { host, guest, stay, voucher } = await town.sceneWithVoucher();
  await ok(guest.post(`/vouchers/${voucher.id}/cancel`));
  expect(await outcome(host.post(`/stays/${stay.id}/void`))).toBe('409 stay_has_vouchers');
});

test('a voided stay gives no access to the guest, no voucher, and blocks no new stay', async () => {
  const { host, guest, shop, stay } = await town.scene();
  expect((await ok(host.post(`/stays/${stay.id}/void`))).status).toBe('voided');
  expect((await host.read('/customers')).items).toEqual([]);
  expect(await outcome(host.get(`/customers/${guest.id}`))).toBe('404 not_found');
  expect(await outcome(guest.post('/vouchers', { merchantId: shop.id }))).toBe(
    '409 no_active_stay',
  );
  expect(await outcome(tryCheckIn(host, guest.code))).toBe('201');
});

test('the wrong kind of QR is named', async () => {
  const { host, guest, shop, voucher } = await town.sceneWithVoucher();
  expect((await tryCheckIn(host, voucher.code)).body.message).toBe(
    "This is the guest's voucher. Ask for their check-in code.",
  );
  expect((await shop.post('/vouchers/lookup', { code: guest.code })).body.message).toBe(
    "This is the guest's check-in code. Ask for their voucher.",
  );
  expect((await tryCheckIn(host, 'WIFI:S:casa;;')).body.message).toContain('not an Ospiva code');
});

test('a business may try 20 unknown codes in 10 minutes, and good ones without limit', async () => {
  const { host, shop, voucher } = await town.sceneWithVoucher();
  const guess = async () => [
    await outcome(tryCheckIn(host, '0'.repeat(10))),
    await outcome(shop.post('/vouchers/lookup', { code: '0'.repeat(16) })),
  ];
  for (let count = 0; count < 20; count++) {
    expect(await guess()).toEqual(['404 unknown_customer_code', '404 unknown_voucher_code']);
  }
  expect(await guess()).toEqual(['429 too_many_unknown_codes', '429 too_many_unknown_codes']);
  expect(await outcome(tryCheckIn(host, (await town.customer()).code))).toBe('201');
  expect((await town.register(shop, voucher)).status).toBe('registered');
});

test('the arrival of an upcoming stay can move, and that of one that has begun cannot', async () => {
  const [host, guest] = await Promise.all([town.host(), town.customer()]);
  const { id } = await town.checkIn(host, guest, '2027-08-14', '2027-08-16');
  const change = (dates) => host.patch(`/stays/${id}`, dates);

  expect(await outcome(change({ arrival: '2027-08-10' }))).toBe('422 arrival_too_early');
  expect(await outcome(change({ arrival: '2027-08-17' }))).toBe('422 departure_before_arrival');
  expect(await ok(change({ arrival: '2027-08-12' }))).toMatchObject({
    status: 'active',
    departure: '2027-08-16',
    startsAt: '2027-08-11T22:00:00.000Z',
    endsAt: '2027-08-16T21:59:59.999Z',
  });
  expect((await host.read('/home')).guestsInHouse).toBe(1);
  expect(await outcome(change({ arrival: '2027-08-13' }))).toBe('409 stay_already_started');
});

test("a host's Home names today's arrivals and departures", async () => {
  const host = await town.host();
  const checkIn = async (name, from, to) =>
    town.checkIn(host, await town.customer({ name }), town.day(from), town.day(to));
  await Promise.all([
    checkIn('Zoe', 0, 2),
    checkIn('Ada', 0, 0),
    checkIn('Max', -1, 0),
    checkIn('Ugo', -1, 1),
  ]);
  expect(await host.read('/home')).toMatchObject({
    guestsInHouse: 4,
    arrivals: [{ name: 'Ada' }, { name: 'Zoe' }],
    departures: [{ name: 'Ada' }, { name: 'Max' }],
  });
});

test('a deleted guest is no longer in house, and their stay cannot change', async () => {
  const { host, guest, stay } = await town.scene();
  await ok(guest.delete('/me'));

  expect(await host.read('/home')).toMatchObject({
    guestsInHouse: 0,
    arrivalsToday: 0,
    arrivals: [],
  });
  for (const presence of ['inHouse', 'arriving']) {
    expect((await host.read(`/customers?presence=${presence}`)).items).toEqual([]);
  }
  expect(await outcome(host.patch(`/stays/${stay.id}`, { departure: town.day(9) }))).toBe(
    '409 guest_deleted',
  );
  expect(await outcome(host.post(`/stays/${stay.id}/void`))).toBe('409 guest_deleted');
});

test("a deleted host's stays leave the guest's Home, and the voucher remains", async () => {
  const { host, guest, voucher } = await town.sceneWithVoucher();
  await town.checkIn(host, guest, town.day(10), town.day(12));
  await ok(host.delete('/me'));
  expect(await guest.read('/home')).toMatchObject({
    activeStays: [],
    nextStay: null,
    latestCheckIn: null,
    activeVoucher: { id: voucher.id },
  });
});

test('a time zone that is changed and changed back leaves the voucher as it was', async () => {
  const { host, guest, voucher } = await town.sceneWithVoucher();
  await api.travel('2027-08-15T18:00:00Z', host, guest);
  const moveTo = async (timeZone) => {
    await ok(host.patch(`/businesses/${host.id}`, { timeZone }));
    await api.cleanUp(api.now());
    return guest.read(`/vouchers/${voucher.id}`);
  };
  expect((await moveTo('Pacific/Kiritimati')).status).toBe('expired');
  expect(await moveTo('Europe/Rome')).toEqual(voucher);
});
