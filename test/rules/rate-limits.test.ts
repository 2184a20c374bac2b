import { RateLimiterMemory } from 'rate-limiter-flexible';
import { expect, onTestFinished, test, vi } from 'vitest';

import { networkOf, RateLimiter } from '../../server/src/rate-limits';

test('a refund that comes after its period has ended adds nothing to the next', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const limiter = new RateLimiter((options) => new RateLimiterMemory(options));
  const usages = [[{ name: 'tries', limit: 1, minutes: 15, code: 'too_many_wrong_tries' }, 'key']];
  await limiter.consume(usages);
  vi.advanceTimersByTime(16 * 60_000);
  await limiter.refund(usages);

  expect(await limiter.consume(usages)).toBeNull();
  expect(await limiter.consume(usages)).toMatchObject({ details: { limit: 1, waitMinutes: 15 } });
});

test.each([
  ['192.0.2.7', '::ffff:c000:207', true],
  ['192.0.2.7', '192.0.2.7:4711', true],
  ['192.0.2.7', '192.0.2.8', false],
  ['2001:db8:0:7::1', '[2001:DB8:0000:7:ffff::9]:4711', true],
  ['2001:db8:0:7::1', '2001:db8:0:8::1', false],
  ['', 'not an address', true],
])('%j and %j are one network: %s', (one, other, expected) => {
  expect(networkOf(one) === networkOf(other)).toBe(expected);
});
