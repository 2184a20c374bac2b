import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { STORAGE_KEYS } from '@/constants/storage';
import { Root } from '@/root';

/** A device that keeps everything in memory, with the person signed in if one is given. */
export function deviceOf(person?) {
  const { accessToken, refreshToken, user } = person ?? {};
  const device = {
    tokens: person ? { accessToken, refreshToken } : null,
    stored: person ? { [STORAGE_KEYS.user]: JSON.stringify(user) } : {},
    bright: false,
    tokenStore: {
      read: async () => device.tokens,
      write: async (tokens) => void (device.tokens = tokens),
      clear: async () => void (device.tokens = null),
    },
    cacheStorage: {
      getItem: async (key) => device.stored[key] ?? null,
      setItem: async (key, value) => void (device.stored[key] = value),
      removeItem: async (key) => void Reflect.deleteProperty(device.stored, key),
    },
    connectivity: { subscribe: () => () => undefined },
    display: {
      spotlight() {
        device.bright = true;
        return () => void (device.bright = false);
      },
    },
    crashReporter: { identify: jest.fn(), report: jest.fn() },
    DayPicker: View,
    SheetTextInput: TextInput,
    openSettings: jest.fn(),
  };
  return device;
}

export function launch(device, apiUrl = standIn.url) {
  render(<Root apiUrl={apiUrl} device={device} />);
  return device;
}

export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
export const tap = async (name, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1));
