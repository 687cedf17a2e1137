import { getNameFixture } from '../../fixtures/registry-names';
import type { Clock } from '@domain-manager/server/interfaces/clock';
import type {
  CallOptions,
  Registry,
  RegistryCall,
  RegistryCapabilities,
  RegistryErrorCode,
} from '@domain-manager/server/interfaces/registry';
import { createRegistryFailure } from '@domain-manager/server/interfaces/registry-results';
import { createConnectionSimulator, type ConnectionSettings } from './connection-simulator';
import type { NameRecord, StoredDomain } from './name-record';
import { applyDeadlines } from './record-lifecycle';
import type { RecordStore } from './record-store';

const MAX_RECORDED_CALL_COUNT = 100_000;
const READ_METHOD_PATTERN = /^(check|get)/;
const FAULT_ERROR_CODES = {
  refusal: 'rejected',
  unavailable: 'unavailable',
  timeout_before: 'timeout',
  timeout_after: 'timeout',
} as const;

export interface FakeRegistrySettings extends ConnectionSettings {
  capabilities: RegistryCapabilities;
}

export interface RecordedCall {
  method: keyof Registry;
  /** Empty for a command that concerns no name. */
  name: string;
  options?: CallOptions;
  authCode?: string;
}

/** Matches every command unless `method` or `name` narrows it. */
export interface RegistryFault extends Partial<Pick<RecordedCall, 'method' | 'name'>> {
  /** With `timeout_after`, the command takes effect and its reply is lost. */
  kind: keyof typeof FAULT_ERROR_CODES;
  /** The number of commands to fail. Without it, the fault lasts until `clearFaults`. */
  count?: number;
}

/** The data of a successful result, or the code of a refusal. */
type Outcome<Data> = Data | RegistryErrorCode;

export interface CommandRunner {
  settings: FakeRegistrySettings;
  calls: RecordedCall[];
  faults: RegistryFault[];
  /** Changes a record without latency, faults or a recorded call. */
  editRecord<Result>(
    name: string,
    mutate: (record: NameRecord, now: number) => Result,
  ): Promise<Result>;
  runCommand<Data extends object>(
    call: RecordedCall,
    execute: () => Promise<Outcome<Data>>,
  ): RegistryCall<Data>;
  runNameCommand<Data extends object>(
    call: RecordedCall,
    mutate: (record: NameRecord, now: number) => Outcome<Data>,
  ): RegistryCall<Data>;
  /** Refuses a name that is not in our account. */
  runDomainCommand<Data extends object>(
    call: RecordedCall,
    mutate: (domain: StoredDomain, record: NameRecord, now: number) => Outcome<Data>,
  ): RegistryCall<Data>;
}

/** Applies the `writeFault` of the name's fixture around `mutate`. */
function applyFixtureFault<Data>(
  { method, name }: RecordedCall,
  record: NameRecord,
  mutate: () => Outcome<Data>,
): Outcome<Data> {
  const { writeFault } = getNameFixture(name);
  if (!writeFault || READ_METHOD_PATTERN.test(method)) return mutate();
  if (writeFault === 'refusal') return 'rejected';
  const previousJson = JSON.stringify(record);
  const outcome = mutate();
  return JSON.stringify(record) === previousJson ? outcome : 'timeout';
}

export function createCommandRunner(
  store: RecordStore,
  clock: Clock,
  settings: FakeRegistrySettings,
): CommandRunner {
  const waitForRoundTrip = createConnectionSimulator(settings);
  const calls: RecordedCall[] = [];
  const faults: RegistryFault[] = [];
  let transactionCount = 0;

  function takeFault(call: RecordedCall): RegistryFault | undefined {
    const fault = faults.find(
      ({ method = call.method, name = call.name, count }) =>
        method === call.method && name === call.name && count !== 0,
    );
    if (fault?.count) fault.count--;
    return fault;
  }

  const runner: CommandRunner = {
    settings,
    calls,
    faults,
    editRecord: (name, mutate) =>
      store.updateRecord(name, (record) => {
        const now = clock.now().getTime();
        applyDeadlines(record, now, settings.capabilities);
        return mutate(record, now);
      }),
    async runCommand(call, execute) {
      if (calls.push(call) > MAX_RECORDED_CALL_COUNT) calls.splice(0, MAX_RECORDED_CALL_COUNT / 2);
      const fault = takeFault(call);
      if (settings.latencyMs > 0) await waitForRoundTrip(call.options?.priority ?? 'interactive');
      if (fault?.kind === 'timeout_after') await execute();
      const outcome = fault ? FAULT_ERROR_CODES[fault.kind] : await execute();
      return typeof outcome === 'string'
        ? createRegistryFailure(outcome)
        : { ok: true, registryId: `FAKE-${++transactionCount}`, ...outcome };
    },
    runNameCommand: (call, mutate) =>
      runner.runCommand(call, () =>
        runner.editRecord(call.name, (record, now) =>
          applyFixtureFault(call, record, () => mutate(record, now)),
        ),
      ),
    runDomainCommand: (call, mutate) =>
      runner.runNameCommand(call, (record, now) => {
        if (!record.domain) return 'not_found';
        return record.domain.sponsored ? mutate(record.domain, record, now) : 'not_sponsored';
      }),
  };
  return runner;
}
