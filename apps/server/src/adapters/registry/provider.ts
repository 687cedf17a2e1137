import type { Registry, RegistryErrorCode, RegistryFailure } from '../../interfaces/registry';
import { createRegistryFailure } from '../../interfaces/registry-results';

type ProviderMethod<Method> = Method extends (...args: infer Args) => Promise<infer Result>
  ? (...args: Args) => Promise<Omit<Extract<Result, { ok: true }>, 'ok' | 'error'>>
  : never;

type CommandName = Exclude<keyof Registry, 'getCapabilities' | 'check' | 'checkDomains'>;

/**
 * One configured provider. Its commands are those of `Registry`, except that they reject with
 * `ProviderError`; the router converts that to a `RegistryFailure`.
 * `checkDomains` never rejects: it omits the names that it could not check.
 */
export type Provider = { [Name in CommandName]: ProviderMethod<Registry[Name]> } & Pick<
  Registry,
  'getCapabilities' | 'checkDomains'
> & { close(): Promise<void> };

export class ProviderError extends Error {
  readonly failure: RegistryFailure;

  constructor(
    readonly code: RegistryErrorCode,
    /** `userMessage` replaces the default text of `code`. */
    options: ErrorOptions & { userMessage?: string } = {},
  ) {
    super(`Registry command failed with code ${code}`, options);
    this.failure = createRegistryFailure(code, options.userMessage);
  }
}

/** Tells whether the provider answered and refused, as opposed to failing or not answering. */
export function isRefusal(error: unknown): error is ProviderError {
  return error instanceof ProviderError && error.code !== 'timeout' && error.code !== 'unavailable';
}

export function rejectUnsupportedCommand(): Promise<never> {
  return Promise.reject(new ProviderError('unsupported'));
}

/** Refuses a purchase that would cost the operator more than the user paid. */
export function assertCostCovered(costMinor: number, maxTotalMinor = Infinity): void {
  if (costMinor > maxTotalMinor) throw new ProviderError('price_exceeded');
}

/** Quotes the provider's explanation, without `secret`, which a provider may echo. */
export function describeRefusal(explanation: string, secret?: string): string {
  const text = secret ? explanation.replaceAll(secret, '…') : explanation;
  return `The registry refused the request: ${text.slice(0, 300)}`;
}

export async function collectFulfilledValues<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  const results = await Promise.allSettled(promises);
  return results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
}
