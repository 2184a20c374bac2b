import { BottomSheetModal } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import brightness from 'expo-brightness/build/ExpoBrightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { readApiUrl } from '@/services/api/address';
import { phoneDevice } from '@/services/device/phone';

import { deviceOf, launch, see, tap } from '../support/launch';

jest.mock('expo-keep-awake');

test("brightness goes back to the user's own level, however quickly QR screens come and go", async () => {
  let level = 0.3;
  brightness.restoreSystemBrightnessAsync = jest.fn();
  brightness.setBrightnessAsync.mockImplementation(async (next) => void (level = next));
  brightness.getBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') throw new Error('No setting screen_auto_brightness_adj');
    return level;
  });

  const { display } = phoneDevice();
  display.spotlight()();
  const overlapping = [display.spotlight(), display.spotlight()];
  overlapping.forEach((release) => release());

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(2));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(brightness.setBrightnessAsync.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? [1, 0.3, 1, 0.3] : [1, 1],
  );
  expect(brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 0 : 2,
  );
});

test('a connected phone is online whatever the system thinks it can reach, and nothing is probed', async () => {
  const probe = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No probe is expected'));
  const listener = jest.fn();
  phoneDevice().connectivity.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

  listener.mockClear();
  for (const state of [
    { type: 'wifi', isConnected: true, isInternetReachable: false },
    { type: 'none', isConnected: false, isInternetReachable: false },
    { type: 'cellular', isConnected: true },
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(probe).not.toHaveBeenCalled();
});

test('a pull is refreshing by the very next render, and until its read ends', async () => {
  let finish;
  const reading = new Promise((resolve) => (finish = resolve));
  const { result } = renderHook(() => usePullToRefresh(() => reading));
  act(() => result.current.onRefresh());
  expect(result.current.refreshing).toBe(true);
  await act(async () => finish());
  expect(result.current.refreshing).toBe(false);
});

test('a release build needs an HTTPS address', () => {
  expect(readApiUrl(' https://ospiva.example/ ', true)).toBe('https://ospiva.example');
  expect(readApiUrl('http://localhost:3000', false)).toBe('http://localhost:3000');
  expect(() => readApiUrl('http://ospiva.example', true)).toThrow('HTTPS');
  expect(() => readApiUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL');
});

test("the date picker opens the platform's way and keeps the calendar day", async () => {
  await standIn.travel('2040-08-12T10:00:00Z');
  launch(
    Object.assign(deviceOf(await standIn.town.host()), { DayPicker: phoneDevice().DayPicker }),
  );
  await tap('New check-in');
  await tap('Departure, 13 August 2040');

  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : (await waitFor(() => screen.UNSAFE_getByType(DateTimePicker))).props;
  expect(picker.value).toEqual(new Date(2040, 7, 13, 12));
  act(() => picker.onValueChange({}, new Date(2040, 7, 20, 23, 30)));
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_getByType(BottomSheetModal.type).props.enableContentPanningGesture).toBe(
      false,
    );
    await tap('Done');
  }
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
