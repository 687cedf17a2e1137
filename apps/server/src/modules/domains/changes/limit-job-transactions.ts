import { Semaphore } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';

function createJobSemaphore({ configuration }: Context): Semaphore {
  return new Semaphore(Math.floor(configuration.databasePoolSize / 2));
}

/** Gives a process's jobs half its connections, in arrival order. Requests and tasks keep the rest. */
export async function limitJobTransactions<Result>(
  context: Context,
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  const semaphore = context.getService(createJobSemaphore);
  await semaphore.acquire();
  return runTransaction().finally(() => semaphore.release());
}
