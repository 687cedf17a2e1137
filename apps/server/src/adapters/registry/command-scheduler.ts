import type { RegistryCapabilities, RegistryPriority } from '../../interfaces/registry';
import { isRefusal, ProviderError } from './provider';

const PRIORITIES = ['interactive', 'search', 'background'] as const;

/**
 * `limitShare` is the part of each rate limit that a priority may use: searches cannot starve
 * renewals, and neither can starve single edits. Past `maxWaitMs`, a queued command fails unsent.
 */
const PRIORITY_RULES: Record<RegistryPriority, { limitShare: number; maxWaitMs: number }> = {
  interactive: { limitShare: 1, maxWaitMs: 10_000 },
  search: { limitShare: 0.5, maxWaitMs: 10_000 },
  background: { limitShare: 0.8, maxWaitMs: Infinity },
};
const NON_INTERACTIVE_LIMIT_SHARE = 0.95;
const CIRCUIT_FAILURE_COUNT = 5;
const CIRCUIT_OPEN_MS = 5000;
/** Background commands wait through a shorter outage, so a reconnection does not fail a job. */
const MAX_OUTAGE_MS = 30_000;

type RateLimits = RegistryCapabilities['rateLimits'];

interface QueuedCommand {
  run(): Promise<void>;
  rejectUnsent(): void;
}

export interface CommandScheduler {
  schedule<Result>(run: () => Promise<Result>, priority?: RegistryPriority): Promise<Result>;
  /** Starts no command before `time`, in epoch milliseconds. */
  pauseUntil(time: number): void;
  /** Fails the queued commands and waits for the running ones. */
  close(): Promise<void>;
}

function applyShare(commandCount: number, share: number): number {
  return Math.max(1, Math.floor(commandCount * share));
}

/** Returns the limits that bound a bulk job. */
export function getBackgroundRateLimits(rateLimits: RateLimits): RateLimits {
  return rateLimits.map((limit) => ({
    ...limit,
    commandCount: applyShare(limit.commandCount, PRIORITY_RULES.background.limitShare),
  }));
}

/** Orders one provider's commands by priority, within its concurrency and sliding-window limits. */
export function createCommandScheduler(
  concurrency: number,
  rateLimits: RateLimits,
): CommandScheduler {
  const queues = new Map(PRIORITIES.map((priority) => [priority, new Set<QueuedCommand>()]));
  const startTimes: Record<RegistryPriority | 'all', number[]> = {
    all: [],
    interactive: [],
    search: [],
    background: [],
  };
  const historyLength = Math.max(0, ...rateLimits.map((limit) => limit.commandCount));
  const runningCommands = new Set<Promise<void>>();
  let consecutiveFailureCount = 0;
  let circuitOpenUntil = 0;
  let outageStartedAt = 0;
  let isClosed = false;
  let pausedUntil = 0;
  let wakeTimer: NodeJS.Timeout | undefined;

  function getEarliestStart(priority: RegistryPriority): number {
    const totalShare = priority === 'interactive' ? 1 : NON_INTERACTIVE_LIMIT_SHARE;
    const windowEnds = rateLimits.flatMap(({ commandCount, intervalSeconds }) =>
      [
        startTimes.all.at(-applyShare(commandCount, totalShare)),
        startTimes[priority].at(-applyShare(commandCount, PRIORITY_RULES[priority].limitShare)),
      ].map((windowStart = -Infinity) => windowStart + intervalSeconds * 1000),
    );
    return Math.max(pausedUntil, circuitOpenUntil, ...windowEnds);
  }

  function shouldFailFast(priority: RegistryPriority): boolean {
    if (Date.now() >= circuitOpenUntil) return false;
    return priority !== 'background' || Date.now() - outageStartedAt >= MAX_OUTAGE_MS;
  }

  function startCommand(command: QueuedCommand, priority: RegistryPriority): void {
    for (const times of [startTimes.all, startTimes[priority]]) {
      if (times.push(Date.now()) > historyLength) times.shift();
    }
    const execution = command.run().finally(() => {
      runningCommands.delete(execution);
      dispatchCommands();
    });
    runningCommands.add(execution);
  }

  function dispatchCommands(): void {
    clearTimeout(wakeTimer);
    let wakeDelayMs = Infinity;
    for (const [priority, queue] of queues) {
      for (const command of queue) {
        const waitMs = getEarliestStart(priority) - Date.now();
        if (isClosed || shouldFailFast(priority) || waitMs > PRIORITY_RULES[priority].maxWaitMs) {
          command.rejectUnsent();
          continue;
        }
        if (waitMs > 0) wakeDelayMs = Math.min(wakeDelayMs, waitMs);
        if (waitMs > 0 || runningCommands.size >= concurrency) break;
        startCommand(command, priority);
      }
    }
    if (wakeDelayMs < Infinity) wakeTimer = setTimeout(dispatchCommands, wakeDelayMs);
  }

  function recordOutcome(hasAnswered: boolean): void {
    consecutiveFailureCount = hasAnswered ? 0 : consecutiveFailureCount + 1;
    if (consecutiveFailureCount < CIRCUIT_FAILURE_COUNT) return;
    if (consecutiveFailureCount === CIRCUIT_FAILURE_COUNT) outageStartedAt = Date.now();
    circuitOpenUntil = Date.now() + CIRCUIT_OPEN_MS;
  }

  return {
    schedule: (run, priority = 'interactive') =>
      new Promise((resolve, reject) => {
        const command: QueuedCommand = {
          async run() {
            dequeueCommand();
            try {
              resolve(await run());
              recordOutcome(true);
            } catch (error) {
              reject(error);
              recordOutcome(isRefusal(error));
            }
          },
          rejectUnsent() {
            dequeueCommand();
            reject(new ProviderError('unavailable'));
          },
        };
        const { maxWaitMs } = PRIORITY_RULES[priority];
        const waitTimer =
          maxWaitMs < Infinity ? setTimeout(command.rejectUnsent, maxWaitMs) : undefined;
        function dequeueCommand(): void {
          clearTimeout(waitTimer);
          queues.get(priority)?.delete(command);
        }
        queues.get(priority)?.add(command);
        dispatchCommands();
      }),
    pauseUntil(time) {
      pausedUntil = Math.max(pausedUntil, time);
    },
    async close() {
      isClosed = true;
      dispatchCommands();
      await Promise.all(runningCommands);
    },
  };
}
