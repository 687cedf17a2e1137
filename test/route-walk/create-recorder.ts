import { mapValues, median, sortBy, sum } from 'es-toolkit';
import { createHttpClient } from '../support/test-server';

const MAX_READ_COUNT = 3;
/** A read is not repeated after it has taken this long in total. */
const READ_BUDGET_MS = 300;

export function formatRoute({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Records the duration of the slowest request to each of `operations`. */
export function createRecorder(server, operations) {
  const durationByRoute = new Map();
  const matchers = sortBy(operations, [({ path }) => path.split('{').length]).map((operation) => {
    const route = formatRoute(operation);
    return { route, pattern: new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`) };
  });

  async function recordDuration(route, sendRequest) {
    const maxCount = route.startsWith('GET') ? MAX_READ_COUNT : 1;
    const durations = [];
    let result;
    while (durations.length < maxCount && sum(durations) < READ_BUDGET_MS) {
      const startTime = performance.now();
      result = await sendRequest();
      durations.push(performance.now() - startTime);
    }
    durationByRoute.set(route, Math.max(median(durations), durationByRoute.get(route) ?? 0));
    return result;
  }

  /** Returns a client like the tests', which throws on a refusal and waits for a request's tasks. */
  function createClient(accessToken) {
    return mapValues(
      createHttpClient(server.url, async () => accessToken),
      (sendRequest, method) => async (path, body, headers) => {
        const request = formatRoute({ method, path: new URL(path, server.url).pathname });
        const { route } = matchers.find(({ pattern }) => pattern.test(request));
        const response = await recordDuration(route, () => sendRequest(path, body, headers));
        if (response.status >= 400)
          throw new Error(
            `${request} returned ${response.status}: ${JSON.stringify(response.body)}`,
          );
        await server.waitForTasks();
        return response;
      },
    );
  }

  return { durationByRoute, recordDuration, createClient };
}
