import { vi } from 'vitest';

/** A 4xx response, such as the refusal to sell a name that a job has reserved, or a missing target. */
export class RefusalError extends Error {}

/** Repeats the request after a 5xx response, with the same headers, and returns the response body. */
export async function sendRequest(client, method, ...parameters) {
  const { status, body } = await vi.waitFor(
    async () => {
      const response = await client[method](...parameters);
      // A session expires when the clock moves during its request.
      if (response.status >= 500 || response.status === 401)
        throw new Error(`${method} ${parameters[0]} returned ${response.status}`);
      return response;
    },
    { timeout: 120_000, interval: 100 },
  );
  if (status >= 400) throw new RefusalError(body.code ?? String(status));
  return body;
}
