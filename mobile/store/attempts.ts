import type { ReplyOf, RouteName } from '@ospiva/contract';
import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/constants/storage';
import { failedWith, type ApiError } from '@/services/api/failure';
import type { CacheStorage } from '@/services/device/types';

import type { WriteDefinition, WriteRequest } from './define-write';

/** One user action, through all its retries. */
export interface Attempt<Name extends RouteName = RouteName, Context = unknown> {
  route: Name;
  /** What it is about, such as a record's id. A route has one attempt for each subject. */
  subject: string;
  /** The idempotency key. */
  key: string;
  request: WriteRequest<Name>;
  /** What a screen needs, besides the request, to show it again. */
  context: Context;
  stored?: WriteDefinition<Name>['stored'];
  status: 'sending' | 'done' | ApiError['outcome'];
  /** When it was last sent or failed, by the phone's clock. */
  triedAt: number;
  /** A try went unanswered before this status. */
  wasUnconfirmed?: boolean;
  reply?: ReplyOf<Name>;
  error?: Error;
}

type Address = Pick<Attempt, 'route' | 'subject'>;

/** The server may or may not have acted on it. */
export function isInDoubt({ status }: { status: Attempt['status'] | 'idle' }): boolean {
  return status === 'sending' || status === 'unconfirmed';
}

/** Unconfirmed, or being retried from there. */
export function isUnconfirmed(write: {
  status: Attempt['status'] | 'idle';
  wasUnconfirmed?: boolean;
}): boolean {
  return isInDoubt(write) && write.wasUnconfirmed === true;
}

/** It waits for the user, also when its screen has gone. */
function isKept({ stored, status }: Attempt): boolean {
  return stored === 'untilDismissed' && status !== 'refused';
}

function isStored(attempt: Attempt): boolean {
  return isKept(attempt) || (attempt.stored !== undefined && isInDoubt(attempt));
}

/** The writes that are under way, or whose outcome a screen still shows. */
export class Attempts {
  readonly store = createStore<Attempt[]>(() => []);

  constructor(private readonly storage: CacheStorage) {}

  find<Name extends RouteName>(at: Address & { route: Name }): Attempt<Name> | undefined {
    return this.store
      .getState()
      .find(({ route, subject }) => route === at.route && subject === at.subject) as
      Attempt<Name> | undefined;
  }

  put<Name extends RouteName>(attempt: Attempt<Name>): Promise<void> {
    const earlier: unknown = this.find(attempt);
    const all = this.store.getState();
    const next = attempt as unknown as Attempt;
    return this.save(
      earlier ? all.map((each) => (each === earlier ? next : each)) : [...all, next],
    );
  }

  /** The user has seen how it ended, or gives it up. */
  dismiss(at: Address): void {
    const attempt = this.find(at);
    if (attempt && attempt.status !== 'sending') {
      void this.save(this.store.getState().filter((each) => each !== attempt));
    }
  }

  /** Its screen has gone, so it is dropped unless something about it is still open. */
  release(at: Address): void {
    const attempt = this.find(at);
    if (attempt && !isInDoubt(attempt) && !isKept(attempt)) this.dismiss(at);
  }

  /** "You're offline" is no longer so. */
  onReconnect(): void {
    for (const attempt of this.store.getState()) {
      if (attempt.status === 'unsent' && failedWith(attempt.error, 'offline')) {
        void this.put({ ...attempt, error: undefined });
      }
    }
  }

  async restore(): Promise<void> {
    const stored = await this.storage.getItem(STORAGE_KEYS.writes);
    const attempts = (JSON.parse(stored ?? '[]') as Attempt[]).map(
      // The app stopped while it waited for the reply.
      (each): Attempt =>
        each.status === 'sending' ? { ...each, status: 'unconfirmed', wasUnconfirmed: true } : each,
    );
    this.store.setState(attempts, true);
  }

  clear(): Promise<void> {
    this.store.setState([], true);
    return this.storage.removeItem(STORAGE_KEYS.writes);
  }

  private async save(attempts: Attempt[]): Promise<void> {
    const [before, after] = [this.store.getState(), attempts].map((list) =>
      JSON.stringify(list.filter(isStored).map((each) => ({ ...each, error: undefined }))),
    ) as [string, string];
    this.store.setState(attempts, true);
    // A phone whose storage is full must still be able to sell.
    if (after !== before)
      await this.storage.setItem(STORAGE_KEYS.writes, after).catch(() => undefined);
  }
}
