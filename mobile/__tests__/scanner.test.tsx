import { act, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';

import { deviceOf, fill, launch, see, tap } from './support/launch';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-haptics');

const { town } = standIn;
const camera = () => screen.UNSAFE_queryByType('CameraView');

function permitCamera(permission) {
  const ask = jest.fn();
  useCameraPermissions.mockReturnValue([permission, ask, jest.fn()]);
  return ask;
}

test('a burst of frames makes one check-in, with a haptic, in three taps', async () => {
  permitCamera({ granted: true });
  const [host, guest, bystander] = [
    await town.host(),
    await town.customer(),
    await town.customer(),
  ];
  launch(deviceOf(host));
  for (const button of ['New check-in', 'Review dates', 'Confirm and scan']) await tap(button);

  await tap('Torch', 'checkbox');
  const { enableTorch, onBarcodeScanned } = camera().props;
  expect(enableTorch).toBe(true);
  act(() =>
    [guest, guest, bystander, guest].forEach(({ code }) => onBarcodeScanned({ data: code })),
  );

  await see('Check-in recorded');
  expect((await host.read('/home')).guestsInHouse).toBe(1);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
  expect(camera()).toBeNull();
});

test('"Another guest" ignores the last QR, and the camera stops while a remedy is offered', async () => {
  permitCamera({ granted: true });
  const [host, anna, jonas] = [
    await town.host(),
    await town.customer(),
    await town.customer({ name: 'Jonas Keller' }),
  ];
  await town.checkIn(host, jonas, town.day(1), town.day(2));
  launch(deviceOf(host));
  for (const button of ['New check-in', 'Review dates', 'Confirm and scan']) await tap(button);
  const film = (...guests) =>
    act(() => guests.forEach(({ code }) => camera().props.onBarcodeScanned({ data: code })));

  film(anna);
  await tap('Another guest, same dates');
  film(anna, jonas);
  await see(/^Jonas Keller already has a stay here/);
  expect(camera()).toBeNull();
  await tap('Scan again');
  expect(camera()).not.toBeNull();
});

test('a refused QR is not sent again until "Scan again"', async () => {
  permitCamera({ granted: true });
  const { voucher } = await town.sceneWithVoucher();
  launch(deviceOf(await town.merchant()));
  await tap('Scan voucher');
  const film = () => act(async () => camera().props.onBarcodeScanned({ data: voucher.code }));

  for (const times of [1, 2]) {
    await film();
    await see('Voucher belongs to another merchant');
    await film();
    await see('Voucher belongs to another merchant');
    expect(notificationAsync).toHaveBeenCalledTimes(times);
    await tap('Scan again');
    await see("Point the camera at the voucher's QR.");
  }
});

test('a camera denied once can be asked for again', async () => {
  const ask = permitCamera({ granted: false, canAskAgain: true });
  launch(deviceOf(await town.merchant()));
  await tap('Scan voucher');
  await tap('Allow camera');
  expect(ask).toHaveBeenCalledTimes(1);
});

test('a camera denied for good offers typing, and a way to Settings', async () => {
  permitCamera({ granted: false, canAskAgain: false });
  const device = launch(deviceOf(await town.merchant()));
  await tap('Scan voucher');
  await tap('Open Settings');
  expect(device.openSettings).toHaveBeenCalledTimes(1);

  await fill('Voucher code', 'https://example.com/menu');
  await tap('Find voucher');
  await see('This is not an Ospiva code');
});
