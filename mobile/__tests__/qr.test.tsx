import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { deviceOf, launch, see, tap } from './support/launch';

const { town } = standIn;

function moveAppTo(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test('the screen is bright only while a QR can be seen', async () => {
  const device = launch(deviceOf(await town.customer()));
  await tap('My QR');
  const states = [device.bright];
  for (const state of ['background', 'active']) {
    moveAppTo(state);
    states.push(device.bright);
  }
  await tap('Back');
  await see('No active stay');
  expect([...states, device.bright]).toEqual([true, false, true, false]);
});

test('an open voucher notices its scan, says so aloud and stops showing the QR', async () => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const device = launch(deviceOf(guest));
  await tap(/Show voucher/);
  await screen.findByRole('img', { name: "Your voucher's QR code" });

  await act(() => town.register(shop, voucher));
  await see('You saved €4.50');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('You saved €4.50'),
  );
  expect(device.bright).toBe(false);
});

test('a phone whose clock is days ahead still shows a voucher that the server calls active', async () => {
  await standIn.wait(-30 * 24 * 60);
  launch(deviceOf((await town.sceneWithVoucher()).guest));
  await tap(/Show voucher/);
  await see('Show this at the till before you pay.');
});
