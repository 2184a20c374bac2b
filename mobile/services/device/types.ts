import type { Day, Tokens } from '@ospiva/contract';
import type { ComponentType, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** Unencrypted storage that, unlike the token store, is emptied when the app is uninstalled. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports each change from the app's assumption that it is online. Returns the function that stops it. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface Display {
  /** Makes the screen bright and keeps it awake. Returns the function that undoes both. */
  spotlight(): () => void;
}

export interface CrashReporter {
  identify(userId: string | null): void;
  report(error: Error): void;
}

export interface DayPickerProps {
  /** The accessible name of the control. */
  label: string;
  value: Day;
  onChange(day: Day): void;
  /** The face of the field. Pressing it opens the picker. */
  children: ReactNode;
}

/** What the app needs from the device it runs on. An entry point hands these to the root. */
export interface Device {
  tokenStore: TokenStore;
  cacheStorage: CacheStorage;
  connectivity: Connectivity;
  display: Display;
  crashReporter: CrashReporter;
  DayPicker: ComponentType<DayPickerProps>;
  /** The text input to use inside a bottom sheet, so that the sheet clears the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** Adds a local PNG or JPEG file to a multipart form. */
  attachImage(form: FormData, field: string, uri: string): Promise<void>;
  /** Opens the system share sheet. */
  share(message: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
