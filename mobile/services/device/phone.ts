import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';

import { connectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { DayPicker } from './day-picker';
import { display } from './display';
import { tokenStore } from './token-store';
import type { Device } from './types';

/** React Native's FormData takes a description of a file where a browser's takes a Blob. */
async function attachImage(form: FormData, field: string, uri: string): Promise<void> {
  const format = uri.endsWith('.png') ? 'png' : 'jpeg';
  const file = { uri, name: `${field}.${format}`, type: `image/${format}` };
  form.append(field, file as unknown as Blob);
}

export function phoneDevice(): Device {
  return {
    tokenStore,
    cacheStorage: AsyncStorage,
    connectivity,
    display,
    crashReporter: createCrashReporter(),
    DayPicker,
    SheetTextInput: BottomSheetTextInput,
    attachImage,
    share: async (message) => void (await Share.share({ message })),
    openSettings: () => Linking.openSettings(),
  };
}
