import { randomUUID } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { advanceClock, waitForTasks } from '../../dev/control-tasks';
import { seedAccount } from '../../dev/seed/seed-account';
import { seedSession } from '../../dev/seed/seed-user';
import { sendApiRequest } from '../../dev/send-api-request';
import { startTemporaryServer } from '../../dev/start-temporary-server';

const SESSION_REUSE_MS = 5 * 60 * 1000;

/** Each method takes (path, body?, headers?) and resolves to {status, headers, body}. */
export function createHttpClient(baseUrl, getAccessToken = async () => undefined) {
  async function sendRequest(method, path, body, headers) {
    const accessToken = await getAccessToken();
    return sendApiRequest(new URL(path, baseUrl), { method, accessToken, body, headers });
  }
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
      method,
      (path, body, headers) => sendRequest(method.toUpperCase(), path, body, headers),
    ]),
  );
}

/** Starts the real server with stand-ins on its own database. Options are createDevServer's. */
export async function startTestServer(options) {
  return addTestControls(await startTemporaryServer(options));
}

/** Adds seeding, clock and SQL methods to a development server that has a `url`. */
export function addTestControls(server) {
  const { context, fakes } = server;

  /** Returns an HTTP client for a new account. It starts a new session after the clock advances. */
  async function createAccount(seed = {}) {
    const { email = `user-${randomUUID()}@example.com`, password = 'violet-kettle-orbit-93' } =
      seed;
    const account = await seedAccount(context, fakes, { ...seed, email, password });
    let session = { startedAt: context.clock.now(), accessToken: account.accessToken };
    async function getAccessToken() {
      if (Math.abs(context.clock.now() - session.startedAt) > SESSION_REUSE_MS) {
        session = {
          startedAt: context.clock.now(),
          accessToken: seedSession(context, account.userId),
        };
      }
      return session.accessToken;
    }
    return { ...account, email, password, ...createHttpClient(server.url, getAccessToken) };
  }

  return {
    ...server,
    createAccount,
    anonymous: createHttpClient(server.url),
    waitForTasks: () => waitForTasks(context),
    advanceClock: ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) =>
      advanceClock(context, fakes.clock, ((days * 24 + hours) * 60 + minutes) * 60 + seconds),
    /** Runs SQL in the system scope and returns rows with camelCase keys. */
    queryRows: (text, values = []) =>
      context.database.runAsSystem(
        async (transaction) =>
          (await transaction.executeQuery(CompiledQuery.raw(text, values))).rows,
      ),
  };
}
