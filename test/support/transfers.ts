import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './test-server';

/** Starts the server of a test file, and registers the hooks that reset and stop it. */
export async function setUpTransferTests() {
  const server = await startTestServer();
  const { registry } = server.fakes;
  registry.configure({ latencyMs: 0 });
  afterAll(() => server.stop());
  afterEach(async () => {
    await server.waitForTasks();
    // Otherwise each later advance of the clock would poll and reconcile these names again.
    await server.queryRows('DELETE FROM transfers');
    await server.queryRows('DELETE FROM domain_pushes');
    await server.queryRows('DELETE FROM domains');
    registry.clearFaults();
  });

  async function readTransfer(account) {
    await server.waitForTasks();
    return (await account.get('/v1/transfers')).body.items[0];
  }

  return {
    server,
    registry,
    readTransfer,
    runSchedules: () => server.advanceClock({ minutes: 1 }),
  };
}
