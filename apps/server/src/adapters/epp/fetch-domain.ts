import type { CallOptions } from '../../interfaces/registry';
import { ProviderError } from '../registry/provider';
import type { EppClient } from './client';
import { createDomainCommand } from './commands';
import { readDomain, type EppDomain } from './read-domain';
import { hasResultCode, RESULT_CODES } from './response';
import { requireText } from './xml';

export async function fetchDomain(
  client: EppClient,
  name: string,
  options?: CallOptions,
): Promise<EppDomain & { registryId: string }> {
  const { root, registryId } = await client
    .send(createDomainCommand('info', name), options)
    .catch((error: unknown) => {
      const isForeign = hasResultCode(error, RESULT_CODES.authorizationError);
      throw isForeign ? new ProviderError('not_sponsored') : error;
    });
  if (requireText(root, 'domain:clID') !== client.registrarId) {
    throw new ProviderError('not_sponsored');
  }
  return { ...readDomain(root), registryId };
}
