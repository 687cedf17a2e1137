import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import { z } from 'zod';
import { commaSeparatedSchema, nonNegativeIntegerSchema } from '../../infrastructure/configuration';
import type { Context } from '../../infrastructure/context';

export const domainSettings = z.object({
  NAMESERVERS: commaSeparatedSchema.pipe(nameserversSchema),
  /** Days after a registration or transfer during which a name cannot change registrar. */
  TRANSFER_LOCK_DAYS: nonNegativeIntegerSchema.default(60),
});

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
