import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { fill, see, tap } from '../support/launch';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the production entry drops tokens left by an earlier install, and signs in', async () => {
  const { keychain } = jest.requireMock('expo-secure-store');
  const { email, accessToken, refreshToken } = await standIn.town.customer();
  keychain.set('ospiva.tokens', JSON.stringify({ accessToken, refreshToken }));
  process.env.EXPO_PUBLIC_API_URL = standIn.url;

  jest.requireActual('@/index');
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);
  await tap('Sign in');
  expect(keychain.size).toBe(0);

  await fill('Email', email);
  await tap('Send code');
  await see('Check your inbox');
  await fill('Six-digit code', await standIn.town.lastCode(email));
  await see('No active stay');

  const tokens = JSON.parse(keychain.get('ospiva.tokens'));
  const unencrypted = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(unencrypted).toContain('Anna Keller');
  expect(unencrypted).not.toContain(tokens.refreshToken);
});
