import { screen } from '@testing-library/react-native';

import { serverThatIs } from './support/broken-server';
import { deviceOf, fill, launch, see, tap } from './support/launch';

const { town } = standIn;

async function askForCode(email) {
  await tap('Sign in');
  await fill('Email', email);
  await tap('Send code');
}

test('a wrong code is cleared, and a pasted one takes a returning user to their Home', async () => {
  const { email, user } = await town.host();
  const device = launch(deviceOf());
  await askForCode(email);
  await see('Check your inbox');
  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  const code = await town.lastCode(email);
  await fill('Six-digit code', code === '000000' ? '111111' : '000000');
  await see(/That code is wrong/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');

  await fill('Six-digit code', ` ${code.slice(0, 3)}-${code.slice(3)}`);
  await see('Guests in house');
  expect(screen.queryByRole('button', { name: /Scan voucher|My QR/ })).toBeNull();
  expect(device.crashReporter.identify.mock.calls).toEqual([[user.id]]);
});

test('a malformed address is refused at its field, and a mistyped one can be changed', async () => {
  launch(deviceOf());
  await askForCode('anna@');
  await see('Enter an email address like name@example.com');
  await fill('Email', 'ana@example.com');
  await tap('Send code');
  await tap('Change email address');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('a silent server shows progress, and then "Try again"', async () => {
  launch(deviceOf(), await serverThatIs('silent'));
  await askForCode('anna@example.com');
  await screen.findByRole('button', { name: 'Send code', busy: true });
  await see('Try again');
  await see(/took too long/);
});

test('an unreachable server shows "You\'re offline" and keeps the address', async () => {
  launch(deviceOf(), await serverThatIs('cut off'));
  await askForCode('anna@example.com');
  await see("You're offline");
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('anna@example.com');
});
