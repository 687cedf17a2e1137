import { createRegistryFailure } from '@domain-manager/server/interfaces/registry-results';
import { onTestFinished, vi } from 'vitest';

/** The next call of `method` times out, and takes effect just before the call that repeats it. */
export function delayRegistryRequest({ fakes: { registry } }, method) {
  const sendRequest = registry[method];
  const spy = vi
    .spyOn(registry, method)
    .mockResolvedValueOnce(createRegistryFailure('timeout'))
    .mockImplementationOnce(async (...parameters) => {
      await sendRequest(...parameters);
      return sendRequest(...parameters);
    });
  onTestFinished(() => spy.mockRestore());
}
