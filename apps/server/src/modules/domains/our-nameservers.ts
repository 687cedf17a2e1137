import type { Context } from '../../infrastructure/context';
import { domainSettings } from './settings';

/** Returns our own nameservers, which new names get. */
export function getDefaultNameservers(context: Context): string[] {
  return context.getSettings(domainSettings).NAMESERVERS;
}

/** Tells whether our DNS records answer for the domain, from our servers or the provider's. */
export function usesOurNameservers(
  context: Context,
  domain: { tld: string; nameservers: readonly string[]; registrar?: string | null },
): boolean {
  // The zone of a name at another registrar is not served, whatever its delegation.
  if (domain.registrar) return false;
  const defaultNameservers = getDefaultNameservers(context);
  if (domain.nameservers.some((hostname) => defaultNameservers.includes(hostname))) return true;
  const suffix = context.registry.getCapabilities(domain.tld).hostedDns?.nameserverSuffix;
  return suffix !== undefined && domain.nameservers.some((hostname) => hostname.endsWith(suffix));
}
