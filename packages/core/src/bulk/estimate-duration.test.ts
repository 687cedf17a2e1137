import { estimateSecondsLeft } from './estimate-duration';

const HOURLY_LIMIT = { itemCount: 3000, intervalSeconds: 3600 };

test.each([
  ['has no estimate before the first result', 0, 1, [], null],
  ['extrapolates the observed rate', 2500, 5, [], 15],
  [
    'counts the hours that a limit imposes while the job is still fast',
    1000,
    50,
    [HOURLY_LIMIT],
    10_750,
  ],
  ['knows that time before the first result', 0, 0, [HOURLY_LIMIT], 10_800],
])(
  'estimateSecondsLeft %s',
  (_description, processedCount, elapsedSeconds, rateLimits, expectedSeconds) => {
    expect(
      estimateSecondsLeft({ totalCount: 10_000, processedCount, elapsedSeconds, rateLimits }),
    ).toBe(expectedSeconds);
  },
);
