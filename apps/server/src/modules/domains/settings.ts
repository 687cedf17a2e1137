import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import { z } from 'zod';
import { commaSeparatedSchema } from '../../infrastructure/configuration';
import type { Context } from '../../infrastructure/context';

export const domainSettings = z.object({
  NAMESERVERS: commaSeparatedSchema.pipe(nameserversSchema),
});

/** Returns our own nameservers, which new names get. */
export function getDefaultNameservers(context: Context): string[] {
  return context.getSettings(domainSettings).NAMESERVERS;
}

/** Tells whether our DNS records answer for the domain, from our servers or the provider's. */
export function usesOurNameservers(
  context: Context,
  domain: { tld: string; nameservers: readonly string[] },
): boolean {
  const defaultNameservers = getDefaultNameservers(context);
  if (domain.nameservers.some((hostname) => defaultNameservers.includes(hostname))) return true;
  const suffix = context.registry.getCapabilities(domain.tld).hostedDns?.nameserverSuffix;
  return suffix !== undefined && domain.nameservers.some((hostname) => hostname.endsWith(suffix));
}
