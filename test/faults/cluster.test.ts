import { setTimeout as sleep } from 'node:timers/promises';
import { secondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMarketDriver } from '../support/market';
import { createAccounts } from './cluster/create-accounts';
import { createWorkload } from './cluster/create-workload';
import { registerNames } from './cluster/domain-operations';
import { findUnfinishedWork, findViolations } from './cluster/find-violations';
import { startCluster } from './cluster/start-cluster';
import { summarizeRun } from './cluster/summarize-run';
import { createRandom, SEED } from './create-random';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 240);
const CLIENT_COUNT = 16;
const ACCOUNTS_PER_CLIENT = Math.ceil(OPERATION_COUNT / 1000);
const OPERATIONS_PER_FAULT = Math.max(10, Math.floor(OPERATION_COUNT / 250));
const TIMEOUT_MS = 240_000 + OPERATION_COUNT * 500;
/** Seeded names expire on day 265 or 266: the run passes their auto-renewal, but not their expiry. */
const START_DAY = 200;
/** Together long enough for a lease's second installment and its default. */
const CLOCK_STEP_COUNT = 5;
const CLOCK_STEP_DAYS = 9;
const QUEUE_STALL_TIMEOUT_MS = 60_000;
const MAX_SETTLEMENT_STEP_COUNT = 6;
const SETTLEMENT_STEP_DAYS = 3;

let cluster;
let accounts;
let workload;

beforeAll(async () => {
  cluster = await startCluster(['api', 'api', 'worker', 'worker']);
  accounts = await createAccounts(cluster, CLIENT_COUNT * ACCOUNTS_PER_CLIENT);
  workload = createWorkload(cluster);
  await cluster.waitForProcesses();
  await Promise.all(accounts.map(createMarketDriver(cluster).enablePayouts));
  await cluster.moveClock(START_DAY * secondsInDay);
}, TIMEOUT_MS);
afterAll(() => cluster.stop());

const faultRandom = createRandom('faults');

function killProcess(role) {
  const candidates = cluster.processes.filter(
    (supervisor) => supervisor.role === role && supervisor.isReady,
  );
  return faultRandom.pickItem(candidates)?.kill() ?? false;
}

const DATABASE_FAULTS = [
  [
    'cut database connections',
    () => cluster.databaseProxy.cutConnections(() => faultRandom.getFraction() < 0.5),
  ],
  ['lost commit reply', () => cluster.databaseProxy.dropReply(/commit\0/i)],
  ['terminated database backends', () => cluster.terminateBackends()],
];

/** Injected in rotation. A function resolves once the fault has happened, or to false without a target. */
const FAULTS = [
  ...DATABASE_FAULTS,
  ['killed worker', () => killProcess('worker')],
  ...DATABASE_FAULTS,
  ...DATABASE_FAULTS,
  ['killed API', () => killProcess('api')],
  ...DATABASE_FAULTS,
];

async function injectFault(faultIndex) {
  const [faultKind, causeFault] = FAULTS[faultIndex % FAULTS.length];
  if ((await causeFault()) !== false) cluster.faultKinds.push(faultKind);
}

async function runOperations() {
  const outcomes = [];
  let startedCount = 0;
  async function runClient(clientIndex) {
    while (startedCount < OPERATION_COUNT) {
      cluster.assertNoCrash();
      const id = ++startedCount;
      if (id % 500 === 0) console.log(`Operation ${id} at ${new Date().toISOString()}`);
      if (id % OPERATIONS_PER_FAULT === 0) void injectFault(id / OPERATIONS_PER_FAULT);
      if (id % Math.floor(OPERATION_COUNT / CLOCK_STEP_COUNT) === 0)
        await cluster.moveClock(CLOCK_STEP_DAYS * secondsInDay);
      // Clients have disjoint accounts, so that each cart has one user. Any account can be the seller.
      const random = createRandom(`accounts ${id}`);
      const account =
        accounts[clientIndex * ACCOUNTS_PER_CLIENT + random.getInteger(0, ACCOUNTS_PER_CLIENT - 1)];
      const otherAccount = random.pickItem(accounts.filter((candidate) => candidate !== account));
      outcomes.push(await workload.runOperation(id, account, otherAccount));
    }
  }
  await Promise.all(range(CLIENT_COUNT).map(runClient));
  return outcomes;
}

/** Returns false if the set of due and running tasks stops changing before it is empty. */
async function drainQueue() {
  let previous = { idSum: undefined, time: 0 };
  for (;;) {
    const { rows } = await cluster.context.database.pool.query(`
      SELECT sum(id) FROM graphile_worker.jobs
      WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
    const idSum = rows[0].sum;
    if (idSum === null) return true;
    if (idSum !== previous.idSum) previous = { idSum, time: Date.now() };
    if (Date.now() - previous.time > QUEUE_STALL_TIMEOUT_MS) return false;
    await sleep(100);
  }
}

/** Ends the faults, then lets retries, polls and payouts become due. */
async function settleWork() {
  cluster.updateSettings({ replyLossRate: 0, confirmationFaultRate: 0 });
  await cluster.waitForProcesses();
  for (
    let stepCount = 0;
    (await drainQueue()) && stepCount < MAX_SETTLEMENT_STEP_COUNT;
    stepCount++
  ) {
    if ((await findUnfinishedWork(cluster)).length === 0) return;
    await cluster.moveClock(SETTLEMENT_STEP_DAYS * secondsInDay);
  }
}

test(
  `names and money agree with the providers after ${OPERATION_COUNT} operations under faults, seed ${SEED}`,
  async () => {
    cluster.updateSettings({ replyLossRate: 0.05, confirmationFaultRate: 0.3 });
    const startTime = performance.now();
    const outcomes = await runOperations();
    await settleWork();

    const summary = await summarizeRun(cluster, outcomes);
    const violations = await findViolations(cluster, accounts, workload.acknowledged);
    const durationSeconds = Math.round((performance.now() - startTime) / 1000);
    console.log({ ...summary, violationCount: violations.length, durationSeconds });

    cluster.assertNoCrash();
    expect(violations).toEqual([]);
    expect(Object.keys(summary.faults)).toHaveLength(10);
    expect(
      cluster.faultKinds.filter((kind) => FAULTS.some(([faultKind]) => faultKind === kind)).length,
    ).toBeGreaterThanOrEqual(Math.min(OPERATION_COUNT / 50, 200));
    expect(Object.keys(summary.results)).toEqual(
      expect.arrayContaining([
        'cart register delivered',
        'cart renew delivered',
        'auto_renew renew delivered',
        'refund succeeded',
        'sale completed',
        'lease leasing',
        'transfer in completed',
        'transfer out completed',
        'payout paid',
        'bulk job finished',
      ]),
    );
  },
  TIMEOUT_MS,
);

test('the comparison finds a double charge when charges lose their idempotency keys', async () => {
  cluster.updateSettings({ omitsIdempotencyKeys: true, replyLossRate: 1 });
  const countCharges = async () => (await cluster.fakes.paymentGateway.getRecord()).charges.length;
  const initialChargeCount = await countCharges();
  await workload.runOperation(OPERATION_COUNT * 2, accounts[0], accounts[1], registerNames);
  await expect.poll(countCharges).toBeGreaterThan(initialChargeCount);
  await settleWork();

  expect(await findViolations(cluster, accounts, workload.acknowledged)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^net charge of \S+: expected 0, got \d+/),
      expect.stringMatching(/^ledger cash/),
    ]),
  );
});
