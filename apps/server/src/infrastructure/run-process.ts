import { executionAsyncResource } from 'node:async_hooks';
import { ConfigurationError } from './configuration';
import { ProblemError } from './http/problem';
import type { StopFunction } from './server-module';

const SHUTDOWN_TIMEOUT_MS = 30_000;

const retainedTickObjects: object[] = [];

/**
 * A full garbage collection with no pending tick discards the hidden classes of Node's tick objects.
 * `process.nextTick`, which every stream calls, is then four times slower until the process exits.
 */
function retainTickObject(): void {
  process.nextTick(() => retainedTickObjects.push(executionAsyncResource()));
}

export function exitWithError(error: NodeJS.ErrnoException): never {
  if (error instanceof ConfigurationError || error instanceof ProblemError)
    console.error(error.message);
  else if (error.code === 'EADDRINUSE')
    console.error(`${error.message}. Stop that process or set PORT.`);
  else console.error(error);
  process.exit(1);
}

/** Runs an entry point until SIGINT or SIGTERM, then calls the stop function that it returned. */
export async function runProcess(startProcess: () => Promise<StopFunction>): Promise<void> {
  retainTickObject();
  const stopProcess = await startProcess().catch(exitWithError);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  // Crash recovery resumes any task that the timeout interrupts.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await stopProcess();
  process.exit();
}
