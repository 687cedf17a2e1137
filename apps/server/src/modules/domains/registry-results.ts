import type { RegistryResult } from '../../interfaces/registry';

/** Tells whether the same call can succeed later. */
export function isTransientFailure(result: RegistryResult): boolean {
  return result.error?.code === 'timeout' || result.error?.code === 'unavailable';
}
