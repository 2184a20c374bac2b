import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { act, screen, waitFor } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';

import { readApiUrl } from '@/services/api/address';
import { phoneDevice } from '@/services/device/phone';

import { deviceOf, launch, see, tap } from '../support/launch';

jest.mock('expo-keep-awake');
jest.mock('expo-brightness', () => {
  let level = 0.3;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: jest.fn(async (next) => void (level = next)),
    restoreSystemBrightnessAsync: jest.fn(),
  };
});

const newPhone = () => phoneDevice('https://ospiva.example');

test("brightness goes back to the user's own level, however quickly QR screens come and go", async () => {
  const { display } = newPhone();
  display.spotlight()();
  const overlapping = [display.spotlight(), display.spotlight()];
  overlapping.forEach((release) => release());

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(2));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(setBrightnessAsync.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? [1, 0.3, 1, 0.3] : [1, 1],
  );
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 2);
});

test('connectivity probes our own server only, and is hopeful until it knows', () => {
  const listener = jest.fn();
  newPhone().connectivity.subscribe(listener);
  expect(configure.mock.calls[0][0]).toMatchObject({
    reachabilityUrl: 'https://ospiva.example/health',
    useNativeReachability: false,
  });

  const [[report]] = addEventListener.mock.calls;
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(listener.mock.calls.flat()).toEqual([true, false, false]);
});

test('Crashlytics gets the user id and errors, and is left alone with no Firebase app', () => {
  const fault = new Error('Broken');
  newPhone().crashReporter.report(fault);
  expect(getCrashlytics).not.toHaveBeenCalled();

  getApps.mockReturnValueOnce([{}]);
  const { crashReporter } = newPhone();
  crashReporter.identify('user-1');
  crashReporter.report(fault);
  crashReporter.identify(null);
  expect(setUserId.mock.calls.map(([, id]) => id)).toEqual(['user-1', '']);
  expect(recordError.mock.calls).toEqual([['crashlytics', fault]]);
});

test('a logo is attached as a named, typed file', async () => {
  const form = { append: jest.fn() };
  await newPhone().attachImage(form, 'logo', 'file:///cache/a.png');
  expect(form.append).toHaveBeenCalledWith('logo', {
    uri: 'file:///cache/a.png',
    name: 'logo.png',
    type: 'image/png',
  });
});

test('a release build needs an HTTPS address', () => {
  expect(readApiUrl(' https://ospiva.example/ ', true)).toBe('https://ospiva.example');
  expect(readApiUrl('http://localhost:3000', false)).toBe('http://localhost:3000');
  expect(() => readApiUrl('http://ospiva.example', true)).toThrow('HTTPS');
  expect(() => readApiUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL');
});

test("the date picker opens the platform's way and keeps the calendar day", async () => {
  await standIn.travel('2040-08-12T10:00:00Z');
  launch(Object.assign(deviceOf(await standIn.town.host()), { DayPicker: newPhone().DayPicker }));
  await tap('New check-in');
  await tap('Departure, 13 August 2040');

  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : (await waitFor(() => screen.UNSAFE_getByType(DateTimePicker))).props;
  expect(picker.value).toEqual(new Date(2040, 7, 13, 12));
  act(() => picker.onValueChange({}, new Date(2040, 7, 20, 23, 30)));
  if (Platform.OS === 'ios') await tap('Done');
  await see('Monday 20 August 2040');
});

test('a sheet hides the screen from a screen reader, and Android’s back key closes it', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  launch(deviceOf(await standIn.town.customer()));
  await tap('Profile');
  await tap(/Language/);
  await see('Italiano');
  expect(screen.queryByText('Edit profile')).toBeNull();

  if (Platform.OS === 'android') act(() => expect(listening.mock.lastCall[1]()).toBe(true));
  else await tap('Close');
  await see('Edit profile');
});
