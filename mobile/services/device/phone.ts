import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';

import { connectivityTo } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { DayPicker } from './day-picker';
import { display } from './display';
import { tokenStore } from './token-store';
import type { Device } from './types';

export function phoneDevice(apiUrl: string): Device {
  return {
    tokenStore,
    cacheStorage: AsyncStorage,
    connectivity: connectivityTo(apiUrl),
    display,
    crashReporter: createCrashReporter(),
    DayPicker,
    SheetTextInput: BottomSheetTextInput,
    // React Native's FormData takes a description of a file where a browser's takes a Blob.
    attachImage: async (form, field, uri) =>
      form.append(field, { uri, name: `${field}.png`, type: 'image/png' } as unknown as Blob),
    share: async (message) => void (await Share.share({ message })),
    openSettings: () => Linking.openSettings(),
  };
}
