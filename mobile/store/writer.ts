import type { ReplyOf, RouteName } from '@ospiva/contract';
import type { QueryFilters } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError, localFailure, wasRefused } from '@/services/api/failure';

import type { Attempt } from './attempts';
import type { WriteDefinition, WriteRequest } from './define-write';
import type { Runtime } from './runtime';

/** For this long after the line was cut, the server may still be working on the request. */
const IN_FLIGHT_MS = 10_000;

/** Takes one kind of write to its outcome: done, refused, unsent or unconfirmed. */
export class Writer<Name extends RouteName> {
  constructor(
    private readonly runtime: Runtime,
    private readonly definition: WriteDefinition<Name>,
  ) {}

  /** The same request again is a retry and carries the same key, until it has succeeded. */
  async send(
    subject: string,
    request: WriteRequest<Name>,
    context: unknown,
  ): Promise<Attempt<Name>> {
    const { route, stored } = this.definition;
    const { api, attempts } = this.runtime;
    const earlier = attempts.find({ route, subject });
    if (earlier?.status === 'sending') return earlier;

    const isRetry =
      earlier?.status !== 'done' && JSON.stringify(earlier?.request) === JSON.stringify(request);
    const wasUnconfirmed = earlier?.status === 'unconfirmed';
    if (wasUnconfirmed && !isRetry) {
      const outcome = await this.settleFirst(earlier);
      if (outcome) return outcome;
    }

    const key = earlier && isRetry ? earlier.key : (request.idempotencyKey ?? randomUUID());
    const attempt: Attempt<Name> = {
      ...{ route, subject, key, request, context, stored },
      wasUnconfirmed: wasUnconfirmed && isRetry,
      status: 'sending',
      triedAt: Date.now(),
    };
    await attempts.put(attempt);
    return api.call(route, { ...request, idempotencyKey: key }).then(
      (reply) => this.succeed(attempt, reply),
      (error: Error) =>
        attempt.wasUnconfirmed ? this.failAgain(attempt, error) : this.fail(attempt, error),
    );
  }

  /** Finds out by reading what became of an unconfirmed write. Rejects if it cannot read. */
  async settle(attempt: Attempt<Name>): Promise<void> {
    const mayStillArrive = Math.abs(Date.now() - attempt.triedAt) < IN_FLIGHT_MS;
    const reply = await this.readOutcome(attempt);
    if (this.runtime.attempts.find(attempt) !== attempt) return;

    if (reply !== null) await this.succeed(attempt, reply);
    else if (!mayStillArrive) await this.fail(attempt, localFailure('notReceived', 'unsent'));
  }

  /** A changed request may follow an unconfirmed one only if that one did not happen. */
  private async settleFirst(earlier: Attempt<Name>): Promise<Attempt<Name> | null> {
    await this.runtime.attempts.put({ ...earlier, status: 'sending' });
    return this.readOutcome(earlier).then(
      (reply) => (reply === null ? null : this.succeed(earlier, reply)),
      (error: Error) => this.record({ ...earlier, status: 'unconfirmed', error }),
    );
  }

  private async readOutcome({ key, request }: Attempt<Name>): Promise<ReplyOf<Name> | null> {
    const { definition } = this;
    const { api } = this.runtime;
    if ('verify' in definition) return definition.verify ? definition.verify(api, request) : null;
    const { recordId } = await api.call('getWriteStatus', { params: { id: key } });
    return recordId === null ? null : definition.readResult(api, recordId, request);
  }

  private async succeed(attempt: Attempt<Name>, reply: ReplyOf<Name>): Promise<Attempt<Name>> {
    if (this.isCurrent(attempt)) {
      // A read that set out before the write would bring the old state back.
      await this.runtime.queryClient.cancelQueries(this.changedReads());
      await this.definition.onSuccess?.(reply, this.runtime, attempt.request);
    }
    return this.record({ ...attempt, status: 'done', reply, error: undefined });
  }

  private fail(attempt: Attempt<Name>, error: Error): Promise<Attempt<Name>> {
    const status = error instanceof ApiError ? error.outcome : 'unconfirmed';
    return this.record({ ...attempt, status, error, triedAt: Date.now() });
  }

  /** A retry that fails says nothing about the first try, which may be why it was refused. */
  private async failAgain(attempt: Attempt<Name>, error: Error): Promise<Attempt<Name>> {
    if (wasRefused(error)) return (await this.settleFirst(attempt)) ?? this.fail(attempt, error);
    return this.record({ ...attempt, status: 'unconfirmed', error, triedAt: Date.now() });
  }

  private async record(attempt: Attempt<Name>): Promise<Attempt<Name>> {
    if (!this.isCurrent(attempt)) return attempt;
    const { attempts, queryClient } = this.runtime;
    // A refusal too is a sign that the phone's data was out of date.
    if (attempt.status !== 'unsent') void queryClient.invalidateQueries(this.changedReads());
    await attempts.put(
      attempt.status === 'unconfirmed' ? { ...attempt, wasUnconfirmed: true } : attempt,
    );
    return attempt;
  }

  /** False once its account has signed out, so that a late reply cannot reach the next one. */
  private isCurrent(attempt: Attempt<Name>): boolean {
    return this.runtime.attempts.find(attempt)?.key === attempt.key;
  }

  private changedReads(): QueryFilters {
    return {
      predicate: ({ queryKey }) => this.definition.changes.includes(queryKey[0] as RouteName),
    };
  }
}
