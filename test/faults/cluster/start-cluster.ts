import { vi } from 'vitest';
import { moveClock } from '../../../dev/control-tasks';
import { createDevServer } from '../../../dev/create-dev-server';
import { createTemporaryDatabase } from '../../../dev/database/create-database';
import { createDevEnvironment } from '../../../dev/dev-environment';
import { findFreePort } from '../../../dev/start-temporary-server';
import { addTestControls } from '../../support/test-server';
import { startDatabaseProxy } from './start-database-proxy';
import { startLoadBalancer } from './start-load-balancer';
import { bundleServerProcess, superviseProcess } from './supervise-process';

/** Every other process connects without the proxy. PostgreSQL itself ends those connections. */
const DIRECT_APPLICATION_NAME = 'fault-target';

/**
 * Starts one process per entry of `roles` on a temporary database. The result has the methods of a
 * test server; its own context only seeds and reads, and runs neither an API nor a worker.
 */
export async function startCluster(roles) {
  const settings = {
    replyLossRate: 0,
    confirmationFaultRate: 0,
    omitsIdempotencyKeys: false,
    clockOffsetMs: 0,
  };
  const records = { faultKinds: [], errorMessages: [], claimTokens: [] };
  const crashController = new AbortController();
  const processes = [];
  const getSettings = () => settings;

  const deleteBundle = await bundleServerProcess();
  const database = await createTemporaryDatabase();
  const databaseProxy = await startDatabaseProxy(database.url);
  const loadBalancer = await startLoadBalancer({
    getSettings,
    getApiPorts: () =>
      processes.filter(({ role, isReady }) => role === 'api' && isReady).map(({ port }) => port),
    recordFault: (faultKind) => records.faultKinds.push(faultKind),
  });
  const environment = {
    ...createDevEnvironment(database.url, loadBalancer.port),
    // Five processes stay under PostgreSQL's default limit of 100 connections.
    DATABASE_POOL_SIZE: '6',
    WORKER_CONCURRENCY: '8',
    INBOUND_SMTP_PORT: undefined,
    PAYOUT_DELAY_DAYS: '1',
    // Longer than a step of the clock, which would otherwise cancel every payment in the queue.
    CHECKOUT_LINK_DAYS: '30',
    LOG_LEVEL: 'silent',
  };
  const seedServer = await createDevServer({
    environment,
    providers: { mailer: { sendMail: async () => 'accepted' } },
  });

  const directDatabaseUrl = `${database.url}${database.url.includes('?') ? '&' : '?'}application_name=${DIRECT_APPLICATION_NAME}`;

  for (const [index, role] of roles.entries()) {
    processes.push(
      superviseProcess({
        name: `${role} ${index}`,
        role,
        environment: {
          ...environment,
          DATABASE_URL: index % 2 === 0 ? databaseProxy.url : directDatabaseUrl,
          PORT: String(await findFreePort()),
        },
        providerDatabaseUrl: database.url,
        getSettings,
        onCrash: (error) => crashController.abort(error),
        onMessage({ faultKind, errorMessage, claimToken }) {
          if (faultKind) records.faultKinds.push(faultKind);
          if (errorMessage) records.errorMessages.push(errorMessage);
          if (claimToken) records.claimTokens.push(claimToken);
        },
      }),
    );
  }

  /** Throws, with the process's output, if a process has exited without being killed. */
  const assertNoCrash = () => crashController.signal.throwIfAborted();

  function updateSettings(patch) {
    Object.assign(settings, patch);
    for (const supervisor of processes) supervisor.sendSettings();
  }

  return {
    ...addTestControls({ ...seedServer, url: environment.PUBLIC_URL }),
    ...records,
    processes,
    databaseProxy,
    updateSettings,
    assertNoCrash,
    waitForProcesses: () =>
      vi.waitUntil(
        () => {
          assertNoCrash();
          return processes.every(({ isReady }) => isReady);
        },
        { timeout: 120_000 },
      ),
    /** Ends about half of the direct connections with a FATAL error, as a failover does. */
    async terminateBackends() {
      const { rowCount } = await seedServer.context.database.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1 AND random() < 0.5`,
        [DIRECT_APPLICATION_NAME],
      );
      return rowCount > 0;
    },
    /** Moves the clock of every process and enqueues the schedules, without waiting for tasks. */
    async moveClock(seconds) {
      updateSettings({ clockOffsetMs: settings.clockOffsetMs + seconds * 1000 });
      await moveClock(seedServer.context, seedServer.fakes.clock, seconds);
    },
    async stop() {
      await Promise.all(processes.map((supervisor) => supervisor.stop()));
      await deleteBundle();
      loadBalancer.stop();
      await databaseProxy.stop();
      await seedServer.stop();
      await database.drop();
    },
  };
}
