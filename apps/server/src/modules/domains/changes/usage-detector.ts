import type { Context } from '../../../infrastructure/context';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import type { Domain } from '../domain';
import type { ChangeScope } from './domain-action';

/** Finds domains that serve a site or mail. A detail is a short text such as "2 MX records". */
interface UsageDetector {
  /** Uses stored records and cached answers. `unknownIds` need a look-up in public DNS. */
  findUsage(
    scope: ChangeScope,
    domains: Domain[],
  ): Promise<{ detailById: Map<string, string>; unknownIds: Set<string> }>;
  /** Queries public DNS, outside any transaction, and returns the details by domain id. */
  lookUpUsage(context: Context, domains: Domain[]): Promise<Map<string, string>>;
}

export const usageDetectors = defineExtensionPoint<UsageDetector>();
