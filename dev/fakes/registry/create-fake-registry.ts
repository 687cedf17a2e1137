import type { Api } from '@domain-manager/server/infrastructure/http/api';
import type {
  DomainInfo,
  Registry,
  RegistryCapabilities,
} from '@domain-manager/server/interfaces/registry';
import { createRegistryFailure } from '@domain-manager/server/interfaces/registry-results';
import type { FakeEnvironment } from '../fake-environment';
import { createCommandRunner, type RecordedCall, type RegistryFault } from './command-runner';
import type { ConnectionSettings } from './connection-simulator';
import { createDomainCommands } from './domain-commands';
import { toMessages, type StoredDomain } from './name-record';
import { createRecordStore } from './record-store';
import { registerRegistryRoutes } from './registry-routes';
import {
  createOtherRegistrarActions,
  createTransferCommands,
  type OtherRegistrarActions,
} from './transfer-commands';

const DEFAULT_CAPABILITIES: RegistryCapabilities = {
  provider: 'stand-in',
  supportsLock: true,
  supportsPrivacy: true,
  supportsDsRecords: true,
  supportsAuthCodeRegeneration: true,
  supportsRestore: true,
  supportsDelete: true,
  supportsTransferApproval: true,
  hostedDns: null,
  rateLimits: [],
  renewalLeadDays: 0,
  gracePeriodDays: null,
  redemptionPeriodDays: null,
  autoRenewRefundDays: null,
};

type Term = Pick<DomainInfo, 'registeredAt' | 'expiresAt'>;
type DomainPatch = Partial<Omit<StoredDomain, keyof Term> & Term>;
type DomainSeed = Pick<DomainInfo, 'name' | 'nameservers' | 'locked'> &
  Pick<DomainPatch, 'sponsored' | 'dsRecords'> &
  Term;

export interface FakeRegistry extends Registry, OtherRegistrarActions {
  /** The commands that this process received, oldest first. Each checked name is one command. */
  calls: RecordedCall[];
  /** `capabilities` lists the differences from the defaults, so `{}` resets them. */
  configure(
    settings: Partial<ConnectionSettings> & { capabilities?: Partial<RegistryCapabilities> },
  ): void;
  injectFault(fault: RegistryFault): void;
  clearFaults(): void;
  /** Puts names into our account or, with `sponsored: false`, at another registrar. */
  seedDomains(seeds: readonly DomainSeed[]): Promise<void>;
  readDomain(name: string): Promise<StoredDomain | undefined>;
  /** Changes a name without the server's knowledge. Null removes it from the registry. */
  updateDomain(name: string, patch: DomainPatch | null): Promise<void>;
  registerRoutes(api: Api): void;
}

export async function createFakeRegistry({ pool, clock }: FakeEnvironment): Promise<FakeRegistry> {
  const settings = { latencyMs: 0, connectionCount: 10, capabilities: DEFAULT_CAPABILITIES };
  const store = await createRecordStore(pool);
  const runner = createCommandRunner(store, clock, settings);
  const { runCommand, editRecord } = runner;
  const otherRegistrarActions = createOtherRegistrarActions(runner);

  return {
    ...createDomainCommands(runner),
    ...createTransferCommands(runner),
    ...otherRegistrarActions,
    getCapabilities: () => settings.capabilities,
    pollMessages: (options) =>
      runCommand({ method: 'pollMessages', name: '', options }, async () => {
        const names = await store.findNamesToPoll(clock.now().getTime());
        const messages = await Promise.all(
          names.map((name) => editRecord(name, (record) => toMessages(name, record))),
        );
        return { messages: messages.flat() };
      }),
    acknowledgeMessage(messageId, options) {
      const [name = '', id] = messageId.split('/');
      return runCommand({ method: 'acknowledgeMessage', name, options }, () =>
        editRecord(name, (record) => {
          record.messages = record.messages?.filter((message) => message.id !== id);
          return {};
        }),
      );
    },
    // The stand-in sells at the default prices of the `tlds` table.
    getTldPrices: async () => ({ ok: true, registryId: 'FAKE', prices: [] }),
    listDomains: async () => createRegistryFailure('unsupported'),
    verifyCredentials: () =>
      runCommand({ method: 'verifyCredentials', name: '' }, async () => ({})),

    calls: runner.calls,
    configure({ capabilities, ...connectionSettings }) {
      Object.assign(settings, connectionSettings);
      if (capabilities) settings.capabilities = { ...DEFAULT_CAPABILITIES, ...capabilities };
    },
    injectFault: (fault) => void runner.faults.push({ ...fault }),
    clearFaults: () => void runner.faults.splice(0),
    async seedDomains(seeds) {
      await Promise.all(
        seeds.map((seed) =>
          store.updateRecord(seed.name, (record) => {
            record.domain = {
              sponsored: seed.sponsored ?? true,
              phase: 'active',
              registeredAt: seed.registeredAt.getTime(),
              expiresAt: seed.expiresAt.getTime(),
              nameservers: seed.nameservers,
              locked: seed.locked,
              dsRecords: seed.dsRecords,
            };
          }),
        ),
      );
    },
    readDomain: (name) => editRecord(name, (record) => record.domain),
    async updateDomain(name, patch) {
      const wasFound = await editRecord(name, (record) => {
        const { domain } = record;
        if (!domain) return false;
        record.domain = patch
          ? {
              ...domain,
              ...patch,
              registeredAt: patch.registeredAt?.getTime() ?? domain.registeredAt,
              expiresAt: patch.expiresAt?.getTime() ?? domain.expiresAt,
            }
          : undefined;
        return true;
      });
      if (!wasFound) throw new Error(`updateDomain: name ${name} is not registered`);
    },
    registerRoutes: (api) => registerRegistryRoutes(api, settings, otherRegistrarActions),
  };
}
