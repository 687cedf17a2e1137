import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCommandScheduler } from './command-scheduler';
import { ProviderError } from './provider';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function scheduleMany(scheduler, count, priority, run = async () => undefined) {
  const outcomes = [];
  for (let index = 0; index < count; index++) {
    scheduler.schedule(run, priority).then(
      () => outcomes.push('ok'),
      (error) => outcomes.push(error.code),
    );
  }
  return outcomes;
}

test('background commands wait for the window and leave quota for interactive ones', async () => {
  const scheduler = createCommandScheduler(5, [{ commandCount: 100, intervalSeconds: 3600 }]);
  const background = scheduleMany(scheduler, 150, 'background');
  await vi.advanceTimersByTimeAsync(1000);
  expect(background).toHaveLength(80);

  const interactive = scheduleMany(scheduler, 21, 'interactive');
  await vi.advanceTimersByTimeAsync(1000);
  expect(interactive.sort()).toEqual([...Array(20).fill('ok'), 'unavailable']);

  await vi.advanceTimersByTimeAsync(3600_000);
  expect(background).toEqual(Array(150).fill('ok'));
});

test('searches cannot use up the quota of background commands', async () => {
  const scheduler = createCommandScheduler(5, [{ commandCount: 100, intervalSeconds: 3600 }]);
  scheduleMany(scheduler, 200, 'search');
  const background = scheduleMany(scheduler, 45, 'background');
  await vi.advanceTimersByTimeAsync(1000);
  expect(background).toEqual(Array(45).fill('ok'));
});

test('five consecutive timeouts open the circuit for five seconds; refusals do not', async () => {
  const scheduler = createCommandScheduler(1, []);
  const createFailure = (code) => () => Promise.reject(new ProviderError(code));
  const refusals = scheduleMany(scheduler, 7, 'interactive', createFailure('rejected'));
  const timeouts = scheduleMany(scheduler, 7, 'interactive', createFailure('timeout'));
  await vi.advanceTimersByTimeAsync(5000);
  expect(refusals).toEqual(Array(7).fill('rejected'));
  expect(timeouts).toEqual([...Array(5).fill('timeout'), 'unavailable', 'unavailable']);
  expect(await scheduler.schedule(async () => 'answered')).toBe('answered');
});

test.each([
  [4, 95],
  [3600, 0],
])(
  'after an outage of %i s, %i of 100 background commands succeed',
  async (seconds, expectedCount) => {
    const recoveryTime = Date.now() + seconds * 1000;
    const outcomes = scheduleMany(createCommandScheduler(1, []), 100, 'background', async () => {
      if (Date.now() < recoveryTime) throw new ProviderError('unavailable');
    });
    await vi.advanceTimersByTimeAsync(31_000);
    expect(outcomes).toHaveLength(100);
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(expectedCount);
  },
);
