import { splitName } from '@domain-manager/core/names/display-name';
import type { RegistryCapabilities } from '../../interfaces/registry';
import type { ProviderSettings } from './registry-settings';

export const NO_CAPABILITIES: RegistryCapabilities = {
  provider: null,
  supportsLock: false,
  supportsPrivacy: false,
  supportsDsRecords: false,
  supportsAuthCodeRegeneration: false,
  supportsRestore: false,
  supportsDelete: false,
  supportsTransferApproval: false,
  hostedDns: null,
  rateLimits: [],
  renewalLeadDays: 0,
  gracePeriodDays: null,
  redemptionPeriodDays: null,
  autoRenewRefundDays: null,
};

/** Returns the capabilities that every adapter has or reads from its settings. */
export function getConfiguredCapabilities(
  settings: ProviderSettings,
  tld: string,
): RegistryCapabilities {
  return {
    ...NO_CAPABILITIES,
    provider: settings.name,
    supportsLock: true,
    supportsDsRecords: true,
    supportsPrivacy: !settings.tldsWithoutPrivacy.includes(tld),
    renewalLeadDays: settings.renewalLeadDays,
    gracePeriodDays: settings.gracePeriodDays,
    redemptionPeriodDays: settings.redemptionPeriodDays,
  };
}

export function supportsPrivacy(settings: ProviderSettings, name: string): boolean {
  return getConfiguredCapabilities(settings, splitName(name).tld).supportsPrivacy;
}
