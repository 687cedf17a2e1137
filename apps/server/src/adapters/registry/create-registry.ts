import { splitName } from '@domain-manager/core/names/display-name';
import { withTimeout } from 'es-toolkit';
import type { Logger } from 'pino';
import type {
  CheckOptions,
  DomainCheck,
  Registry,
  RegistryCall,
  RegistryResult,
} from '../../interfaces/registry';
import { createDomainCheck, createRegistryFailure } from '../../interfaces/registry-results';
import { createEppProvider } from '../epp/create-epp-provider';
import { createNamecomProvider } from '../namecom/create-namecom-provider';
import { ProviderError, type Provider } from './provider';
import { ALL_OTHER_TLDS, type ProviderSettings } from './registry-settings';
import { NO_CAPABILITIES } from './configured-capabilities';

/** A slower provider's message stays in its queue until the next poll. */
const POLL_TIMEOUT_MS = 5000;

interface Route {
  name: string;
  provider: Provider;
}

type Command<Data> = (provider: Provider) => Promise<Data & { registryId: string }>;

export interface RoutedRegistry extends Registry {
  close(): Promise<void>;
}

function createRoute(settings: ProviderSettings, logger: Logger): Route & { tlds: string[] } {
  const providerLogger = logger.child({ provider: settings.name });
  const provider =
    settings.type === 'epp'
      ? createEppProvider(settings, providerLogger)
      : createNamecomProvider(settings, providerLogger);
  return { name: settings.name, tlds: settings.tlds, provider };
}

/** Routes each extension to its provider. Providers share no connection, queue or rate limit. */
export function createRegistry(settings: ProviderSettings[], logger: Logger): RoutedRegistry {
  const routes = settings.map((providerSettings) => createRoute(providerSettings, logger));
  const routesByTld = new Map(routes.flatMap((route) => route.tlds.map((tld) => [tld, route])));
  const registryId = routes.map((route) => route.name).join();

  function findRoute(tld: string): Route | undefined {
    return routesByTld.get(tld) ?? routesByTld.get(ALL_OTHER_TLDS);
  }

  async function runCommand<Data>(
    route: Route | undefined,
    command: Command<Data>,
  ): Promise<RegistryResult<Data>> {
    if (!route) return createRegistryFailure('unsupported');
    try {
      return { ...(await command(route.provider)), ok: true };
    } catch (error) {
      if (error instanceof ProviderError) return error.failure;
      // An unreadable reply leaves the outcome unknown.
      logger.error({ err: error, provider: route.name }, 'Registry command failed unexpectedly');
      return createRegistryFailure('timeout');
    }
  }

  function routeByName<Args extends unknown[], Data extends { registryId: string }>(
    getMethod: (provider: Provider) => (name: string, ...args: Args) => Promise<Data>,
  ): (name: string, ...args: Args) => RegistryCall<Data> {
    return (name, ...args) =>
      runCommand(findRoute(splitName(name).tld), (provider) => getMethod(provider)(name, ...args));
  }

  async function checkDomains(
    names: readonly string[],
    options?: CheckOptions,
  ): Promise<DomainCheck[]> {
    const checks = await Promise.all(
      routes.map((route) => {
        const routedNames = names.filter((name) => findRoute(splitName(name).tld) === route);
        return route.provider.checkDomains([...new Set(routedNames)], options);
      }),
    );
    const checksByName = new Map(checks.flat().map((check) => [check.name, check]));
    return names.map((name) => checksByName.get(name) ?? createDomainCheck(name, null));
  }

  return {
    getCapabilities: (tld) => findRoute(tld)?.provider.getCapabilities(tld) ?? NO_CAPABILITIES,
    checkDomains,
    check: async (name, options) =>
      (await checkDomains([name], options))[0] ?? createDomainCheck(name, null),
    getDomainInfo: routeByName((provider) => provider.getDomainInfo),
    register: routeByName((provider) => provider.register),
    renewDomain: routeByName((provider) => provider.renewDomain),
    restoreDomain: routeByName((provider) => provider.restoreDomain),
    deleteDomain: routeByName((provider) => provider.deleteDomain),
    updateNameservers: routeByName((provider) => provider.updateNameservers),
    setLock: routeByName((provider) => provider.setLock),
    updateContacts: routeByName((provider) => provider.updateContacts),
    setDsRecords: routeByName((provider) => provider.setDsRecords),
    upsertDns: routeByName((provider) => provider.upsertDns),
    getDsRecords: routeByName((provider) => provider.getDsRecords),
    getAuthCode: routeByName((provider) => provider.getAuthCode),
    regenerateAuthCode: routeByName((provider) => provider.regenerateAuthCode),
    transfer: routeByName((provider) => provider.transfer),
    getTransfer: routeByName((provider) => provider.getTransfer),
    cancelTransfer: routeByName((provider) => provider.cancelTransfer),
    approveTransfer: routeByName((provider) => provider.approveTransfer),
    rejectTransfer: routeByName((provider) => provider.rejectTransfer),

    async pollMessages(options) {
      const results = await Promise.all(
        routes.map((route) =>
          runCommand(route, async (provider) => {
            const { messages } = await withTimeout(
              () => provider.pollMessages(options),
              POLL_TIMEOUT_MS,
            );
            return {
              registryId,
              messages: messages.map((message) => ({
                ...message,
                id: `${route.name}:${message.id}`,
              })),
            };
          }),
        ),
      );
      const messages = results.flatMap((result) => (result.ok ? result.messages : []));
      const failure = results.find((result) => !result.ok);
      return failure && messages.length === 0 ? failure : { ok: true, registryId, messages };
    },
    acknowledgeMessage: (messageId, options) =>
      runCommand(
        routes.find((route) => messageId.startsWith(`${route.name}:`)),
        (provider) => provider.acknowledgeMessage(messageId.replace(/^.*?:/, ''), options),
      ),
    async getTldPrices(tlds) {
      const prices = [];
      for (const route of new Set(tlds.flatMap((tld) => findRoute(tld) ?? []))) {
        const routedTlds = tlds.filter((tld) => findRoute(tld) === route);
        const result = await runCommand(route, (provider) => provider.getTldPrices(routedTlds));
        if (!result.ok) return result;
        prices.push(...result.prices);
      }
      return { ok: true, registryId, prices };
    },
    async listDomains() {
      const lists = [];
      for (const route of routes) {
        const result = await runCommand(route, (provider) => provider.listDomains());
        if (result.error?.code === 'unsupported') continue;
        if (!result.ok) return result;
        lists.push(result.domains.filter(({ name }) => findRoute(splitName(name).tld) === route));
      }
      if (lists.length === 0) return createRegistryFailure('unsupported');
      return { ok: true, registryId, domains: lists.flat() };
    },
    async verifyCredentials() {
      const problems = [];
      for (const route of routes) {
        const { error } = await runCommand(route, (provider) => provider.verifyCredentials());
        if (error) problems.push(`${route.name}: ${error.message}`);
      }
      if (problems.length > 0) return createRegistryFailure('unavailable', problems.join(' '));
      return { ok: true, registryId };
    },
    async close() {
      await Promise.all(routes.map((route) => route.provider.close()));
    },
  };
}
