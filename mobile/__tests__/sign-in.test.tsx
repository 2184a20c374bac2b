import { screen, waitFor } from '@testing-library/react-native';

import { serverThatIs } from './support/broken-server';
import { deviceOf, fill, launch, see, tap } from './support/launch';

jest.mock('expo-device', () => ({ modelName: 'Pixel 8' }));

const { town } = standIn;

async function askForCode(email) {
  await tap('Sign in');
  await fill('Email', email);
  await tap('Send code');
}

test('a wrong code is cleared, and a pasted one takes a returning user to their Home', async () => {
  const { email, user, read } = await town.host();
  const device = launch(deviceOf());
  await askForCode(email);
  await see('Check your inbox');
  expect(screen.getByRole('button', { name: /Resend code in/ })).toBeDisabled();

  const code = await town.lastCode(email);
  await fill('Six-digit code', code === '000000' ? '111111' : '000000');
  await see(/That code is wrong/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');

  // Android offers no Paste in a field whose caret is hidden.
  expect(screen.getByLabelText('Six-digit code')).not.toHaveProp('caretHidden');
  await fill('Six-digit code', '12');
  await fill('Six-digit code', `12 ${code.slice(0, 3)}-${code.slice(3)}`);
  await see('Guests in house');
  expect(screen.queryByRole('button', { name: /Scan voucher|My QR/ })).toBeNull();
  expect(device.crashReporter.identify.mock.calls).toEqual([[user.id]]);
  expect((await read('/auth/sessions')).items[1].deviceModel).toBe('Pixel 8');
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
  await see(/No answer came/);
});

test('an unreachable server shows "You\'re offline" and keeps the address', async () => {
  launch(deviceOf(), await serverThatIs('cut off'));
  await askForCode('anna@example.com');
  await see(/You're offline/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('anna@example.com');
});

test('after Back and a restart, the code in the inbox can be used without asking again', async () => {
  const email = town.newEmail();
  const device = launch(deviceOf());
  await askForCode(email);
  await see('Check your inbox');
  await tap('Back');
  await tap('I already have a code');
  await see('Check your inbox');

  screen.unmount();
  launch(device);
  await tap('I already have a code');
  await fill('Six-digit code', await town.lastCode(email));
  await see('How will you use Ospiva?');
  expect(standIn.mailTo(email)).toHaveLength(1);
  expect(JSON.stringify(device.stored)).not.toContain(email);
});

test('running out of tries says for how long, and a resend clears the old error', async () => {
  const email = town.newEmail();
  for (let count = 0; count < 10; count++)
    await standIn.anyone.post('/auth/session', { email, code: '000000' });
  launch(deviceOf());
  await tap('Sign in');
  await fill('Email', email);
  await tap('I already have a code');
  await fill('Six-digit code', '000000');
  await see('The limit is 10 wrong codes in 15 minutes. Try again in 15 min.');

  await tap('Resend code');
  await see(/Resend code in/);
  expect(screen.queryByText(/wrong codes/)).toBeNull();
});

test('a rejected address and a mail failure each get their own advice', async () => {
  launch(deviceOf());
  await askForCode('anna@gmial.invalid');
  await see('This address does not accept email. Check how it is spelt.');

  standIn.mailWorks = false;
  await fill('Email', 'anna@example.com');
  await tap('Send code');
  await see('The email with your code could not be sent. Try again.');
  standIn.mailWorks = true;
  await tap('Send code');
  await see('Check your inbox');
});

test('a language chosen on Welcome goes to that account, and not to the next', async () => {
  const guest = await town.customer();
  launch(deviceOf());
  await tap('English');
  await tap('Italiano', 'radio');
  await tap('Accedi');
  await fill('Email', guest.email);
  await tap('Invia il codice');
  await see('Controlla la posta');
  expect(standIn.mailTo(guest.email).at(-1).subject).toContain('codice');
  await fill('Codice di sei cifre', await town.lastCode(guest.email));
  await waitFor(async () => expect((await guest.read('/me')).user.language).toBe('it'));

  await tap('Profilo');
  await tap('Esci');
  await see('Uscire su questo telefono?');
  await tap('Esci');
  await see('Stay local, pay less');
});
