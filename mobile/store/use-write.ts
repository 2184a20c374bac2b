import type { ReplyOf, RouteName } from '@ospiva/contract';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Attempt } from './attempts';
import type { WriteDefinition, WriteRequest } from './define-write';
import { useRuntime } from './runtime';
import { Writer } from './writer';

const SETTLE_POLL_MS = 2000;

/** What WriteButton, WriteNotice and ConfirmDialog need to show a write's outcome. */
export interface WriteState extends Pick<Attempt, 'error' | 'wasUnconfirmed' | 'stored'> {
  status: Attempt['status'] | 'idle';
  /** A form's entries have changed since the ones that were saved. */
  editedSince?: boolean;
  /** Sends the last request again, with its key. */
  retry(): void;
  /** Forgets the outcome. */
  dismiss(): void;
}

export interface Write<Name extends RouteName, Context = void>
  extends
    WriteState,
    Partial<Pick<Attempt<Name, Context>, 'key' | 'request' | 'context' | 'reply'>> {
  /** Never rejects: the outcome is in the result, and in this object at the next render. */
  send(request: WriteRequest<Name>, context: Context): Promise<Attempt<Name>>;
}

export interface Writes<Name extends RouteName, Context = void> {
  attempts: Attempt<Name, Context>[];
  of(subject: string): Write<Name, Context>;
}

export type OnDone<Name extends RouteName> = (reply: ReplyOf<Name>) => void;

/** Follows a route's attempts, or one subject's, and reads until the unconfirmed are settled. */
function useAttempts<Name extends RouteName, Context>(
  definition: WriteDefinition<Name>,
  only?: string,
): Writes<Name, Context> {
  const runtime = useRuntime();
  const { route } = definition;
  const writer = new Writer(runtime, definition);
  const attempts = useStore(
    runtime.attempts.store,
    useShallow((all) => all.filter((each) => matches(each, route, only))),
  ) as unknown as Attempt<Name, Context>[];

  const canRead = !('verify' in definition) || definition.verify !== false;
  useQueries({
    queries: attempts
      .filter(({ status }) => canRead && status === 'unconfirmed')
      .map((attempt) => ({
        queryKey: ['getWriteStatus', attempt.key],
        queryFn: () => writer.settle(attempt).then(() => null),
        refetchInterval: SETTLE_POLL_MS,
        gcTime: 0,
      })),
  });

  useEffect(() => {
    const release = (): void =>
      runtime.attempts.store
        .getState()
        .filter((each) => matches(each, route, only))
        .forEach((each) => runtime.attempts.release(each));
    // Also at the start, for what ended after the last screen to show it had gone.
    release();
    return release;
  }, [runtime, route, only]);

  const of = (subject: string): Write<Name, Context> => {
    const attempt = attempts.find((each) => each.subject === subject);
    return {
      status: 'idle',
      ...attempt,
      send: (request, context) => writer.send(subject, request, context),
      retry: () => void (attempt && writer.send(subject, attempt.request, attempt.context)),
      dismiss: () => runtime.attempts.dismiss({ route, subject }),
    };
  };
  return { attempts, of };
}

function matches(attempt: Attempt, route: RouteName, subject = attempt.subject): boolean {
  return attempt.route === route && attempt.subject === subject;
}

/** Many writes of one kind at once, each with its own subject, key and outcome. */
export function useWrites<Name extends RouteName, Context = void>(
  definition: WriteDefinition<Name>,
): Writes<Name, Context> {
  return useAttempts(definition);
}

interface WriteOptions<Name extends RouteName> {
  /** Screens that name the same subject show the same attempt. By default it is the caller's own. */
  subject?: string;
  /** Runs if the caller is still mounted, whether a reply or a later read brought the news. */
  onDone?: OnDone<Name>;
}

/** One user action. */
export function useWrite<Name extends RouteName, Context = void>(
  definition: WriteDefinition<Name>,
  options: WriteOptions<Name> = {},
): Write<Name, Context> {
  const { attempts } = useRuntime();
  const ownSubject = useId();
  const { route } = definition;
  const { subject = ownSubject, onDone } = options;

  // Not an effect on the status: the new data may unmount the caller in the very next render.
  const finish = useEffectEvent((reply: ReplyOf<Name>) => onDone?.(reply));
  useEffect(() => {
    let status = attempts.find({ route, subject })?.status;
    return attempts.store.subscribe(() => {
      const wasDone = status === 'done';
      const attempt = attempts.find({ route, subject });
      status = attempt?.status;
      if (status === 'done' && !wasDone) finish(attempt?.reply as ReplyOf<Name>);
    });
  }, [attempts, route, subject]);

  return useAttempts<Name, Context>(definition, subject).of(subject);
}
