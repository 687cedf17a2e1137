import type { Logger } from 'pino';
import { getBackgroundRateLimits } from '../registry/command-scheduler';
import { getConfiguredCapabilities } from '../registry/configured-capabilities';
import { ProviderError, rejectUnsupportedCommand, type Provider } from '../registry/provider';
import type { EppSettings } from '../registry/registry-settings';
import { createEppClient, getRateLimits } from './client';
import { fetchDomain } from './fetch-domain';
import { createLifecycleCommands } from './lifecycle-commands';
import { createLinkedObjects } from './linked-objects';
import { createPriceCommands } from './price-commands';
import { createTransferCommands } from './transfer-commands';
import { createUpdateCommands } from './update-commands';

export function createEppProvider(settings: EppSettings, logger: Logger): Provider {
  const client = createEppClient(settings, logger);
  const objects = createLinkedObjects(client);
  const updateCommands = createUpdateCommands(client, objects);
  const rateLimits = getBackgroundRateLimits(getRateLimits(settings));
  return {
    ...createPriceCommands(client),
    ...updateCommands,
    ...createLifecycleCommands(client, objects, updateCommands),
    ...createTransferCommands(client),
    getCapabilities: (tld) => ({
      ...getConfiguredCapabilities(settings, tld),
      supportsAuthCodeRegeneration: true,
      supportsRestore: true,
      supportsDelete: true,
      supportsTransferApproval: true,
      rateLimits,
      autoRenewRefundDays: settings.autoRenewRefundDays || null,
    }),
    async getDomainInfo(name, options) {
      const { info, registryId } = await fetchDomain(client, name, options);
      return { registryId, domain: info };
    },
    async getDsRecords(name, options) {
      const { dsRecords, registryId } = await fetchDomain(client, name, options);
      return { registryId, records: dsRecords };
    },
    async verifyCredentials() {
      // The first command opens a session, which includes the login.
      if (!(await client.supportsService('domain'))) throw new ProviderError('unsupported');
      return { registryId: client.registrarId };
    },
    upsertDns: rejectUnsupportedCommand,
    listDomains: rejectUnsupportedCommand,
    close: client.close,
  };
}
