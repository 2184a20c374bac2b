import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/constants/storage';
import type { CacheStorage } from '@/services/device/types';

/** A smaller difference may be no more than a slow reply. */
const TOLERANCE_MS = 30_000;

/** The time as the server has it. Expiry and deadlines go by this, since a phone's may be wrong. */
export class ServerClock {
  /** How far the server is ahead of the phone, in milliseconds. */
  readonly offset = createStore(() => 0);

  constructor(private readonly storage: CacheStorage) {}

  now(): Date {
    return new Date(Date.now() + this.offset.getState());
  }

  /** Takes the `Date` header of a reply. */
  adjust(header: string): void {
    const offset = Date.parse(header) - Date.now();
    if (Math.abs(offset - this.offset.getState()) > TOLERANCE_MS) {
      this.offset.setState(offset);
      void this.storage.setItem(STORAGE_KEYS.clockOffset, String(offset));
    }
  }

  async restore(): Promise<void> {
    this.offset.setState(Number(await this.storage.getItem(STORAGE_KEYS.clockOffset)) || 0);
  }
}
