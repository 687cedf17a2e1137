import type { Logger } from 'pino';
import { getBackgroundRateLimits } from '../registry/command-scheduler';
import { getConfiguredCapabilities } from '../registry/configured-capabilities';
import { rejectUnsupportedCommand, type Provider } from '../registry/provider';
import type { NamecomSettings } from '../registry/registry-settings';
import { createNamecomClient, getRateLimits } from './client';
import { createDnsCommands, HOSTED_RECORD_TYPES } from './dns-commands';
import { createDomainCommands } from './domain-commands';
import { createPriceCommands } from './price-commands';
import { createTransferCommands } from './transfer-commands';

export function createNamecomProvider(settings: NamecomSettings, logger: Logger): Provider {
  const client = createNamecomClient(settings, logger);
  const priceCommands = createPriceCommands(client);
  const rateLimits = getBackgroundRateLimits(getRateLimits(settings));
  return {
    ...priceCommands,
    ...createDomainCommands(client, priceCommands),
    ...createDnsCommands(client),
    ...createTransferCommands(client),
    getCapabilities: (tld) => ({
      ...getConfiguredCapabilities(settings, tld),
      hostedDns: { nameserverSuffix: '.name.com', recordTypes: HOSTED_RECORD_TYPES },
      rateLimits,
    }),
    async verifyCredentials() {
      await client.sendRequest({ path: '/hello' });
      return { registryId: settings.username };
    },
    close: client.close,

    // API 1.36.2 has no message queue and none of these operations.
    pollMessages: async () => ({ registryId: settings.username, messages: [] }),
    acknowledgeMessage: rejectUnsupportedCommand,
    restoreDomain: rejectUnsupportedCommand,
    deleteDomain: rejectUnsupportedCommand,
    regenerateAuthCode: rejectUnsupportedCommand,
    approveTransfer: rejectUnsupportedCommand,
  };
}
