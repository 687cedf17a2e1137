import type { RegistryPriority } from '@domain-manager/server/interfaces/registry';

export interface ConnectionSettings {
  latencyMs: number;
  connectionCount: number;
}

interface WaitingCommand {
  queuedAt: number;
  resolve(): void;
}

/** Returns a function that resolves after a command has held a connection for `latencyMs`. */
export function createConnectionSimulator(
  settings: ConnectionSettings,
): (priority: RegistryPriority) => Promise<void> {
  const queues: Record<RegistryPriority, WaitingCommand[]> = {
    interactive: [],
    search: [],
    background: [],
  };
  let busyCount = 0;

  /** `freeAt` is the scheduled end of the previous command, so timer delays do not accumulate. */
  function startCommands(freeAt: number): void {
    while (busyCount < settings.connectionCount) {
      const command =
        queues.interactive.shift() ?? queues.search.shift() ?? queues.background.shift();
      if (!command) return;
      busyCount++;
      const endsAt = Math.max(freeAt, command.queuedAt) + settings.latencyMs;
      setTimeout(
        () => {
          busyCount--;
          command.resolve();
          startCommands(endsAt);
        },
        Math.max(0, Math.ceil(endsAt - performance.now())),
      );
    }
  }

  return (priority) =>
    new Promise((resolve) => {
      queues[priority].push({ queuedAt: performance.now(), resolve });
      startCommands(0);
    });
}
