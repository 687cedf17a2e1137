import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { DomainCheck, RegistryErrorCode, RegistryFailure } from './registry';

const ERROR_MESSAGES: Record<RegistryErrorCode, string> = {
  timeout: "The registry didn't answer in time.",
  unavailable: "The registry can't be reached right now.",
  name_unavailable: 'This name is already taken.',
  not_found: 'The registry has no record of this name.',
  not_sponsored: 'This name is held at another registrar.',
  price_exceeded: 'The registry raised the price of this name.',
  expiry_mismatch: 'The registry has a different expiry date for this name.',
  invalid_auth_code: 'The auth code is wrong or has expired.',
  status_prohibited: "The name is locked, or its status at the registry doesn't allow this.",
  transfer_ineligible: "A name can't be transferred within 60 days of a registration or transfer.",
  transfer_pending: 'A transfer of this name is already in progress.',
  no_transfer: 'No transfer of this name is in progress.',
  unsupported: "The provider of this extension doesn't offer this.",
  rejected: 'The registry refused the request.',
};

export function createRegistryFailure(
  code: RegistryErrorCode,
  message = ERROR_MESSAGES[code],
): RegistryFailure {
  return { ok: false, registryId: null, error: { code, message } };
}

/** Returns a check result at the extension's standard prices. */
export function createDomainCheck(name: string, available: boolean | null): DomainCheck {
  return {
    name,
    available,
    premium: false,
    price: null,
    renewPrice: null,
    transferPrice: null,
    currency: DEFAULT_CURRENCY,
  };
}
