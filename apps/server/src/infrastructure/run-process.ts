import { ConfigurationError } from './configuration';
import { ProblemError } from './http/problem';
import type { StopFunction } from './server-module';

const SHUTDOWN_TIMEOUT_MS = 30_000;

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
  const stopProcess = await startProcess().catch(exitWithError);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  // Crash recovery resumes any task that the timeout interrupts.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await stopProcess();
  process.exit();
}
