import { randomUUID } from 'node:crypto';
import { schedules } from '@domain-manager/server/create-server';
import { seedDomains } from '../../dev/seed/seed-domains';
import { seedSession } from '../../dev/seed/seed-user';
import { listOperations } from '../support/openapi-samples';
import { addTestControls } from '../support/test-server';
import { createRecorder, formatRoute } from './create-recorder';
import { seedPortfolio } from './seed-portfolio';
import { walkAccountDeletion, walkAccountRoutes } from './walk-account-routes';
import { walkDomainRoutes } from './walk-domain-routes';
import { walkOrderRoutes } from './walk-order-routes';
import { walkSaleRoutes } from './walk-sale-routes';

const SEPARATE_READ_PATHS = ['/v1/domains/{name}/tracking', '/v1/account/export'];

/** Requests each read whose only required input is a name listed here, so a new one needs no code here. */
async function walkSimpleReads({ owner, name }, operations) {
  for (const { method, path, parameters = [] } of operations) {
    const isSimple = parameters.every(
      (parameter) => !parameter.required || parameter.name === 'name',
    );
    if (method === 'get' && isSimple && !SEPARATE_READ_PATHS.includes(path))
      await owner.get(path.replace('{name}', name));
  }
}

/** Returns what bench/rows/routes.ts needs to send a successful request to every route at `url`. */
export async function createRouteWalker(seedServer, url) {
  const server = addTestControls({ ...seedServer, url });
  const operations = listOperations((await server.anonymous.get('/v1/openapi.json')).body);

  async function runWalk(account, walkSteps) {
    const recorder = createRecorder(server, operations);
    const generateNames = (count) => Array.from({ length: count }, () => `${randomUUID()}.com`);
    await server.queryRows('DELETE FROM rate_limits');
    const accessToken = await seedSession(server.context, account.userId);
    await walkSteps({
      ...recorder,
      server,
      account,
      accessToken,
      owner: recorder.createClient(accessToken),
      anonymous: recorder.createClient(),
      /** The number of names for a request that adds or removes some. */
      nameCount: Math.ceil(account.domainCount / 100),
      /** A tenth of the account. */
      selection: { filter: { groupId: account.groupId } },
      generateNames,
      async addDomains(count, fields = {}) {
        const names = generateNames(count);
        await seedDomains(server.context, server.fakes, account.userId, {
          names,
          getFields: () => fields,
        });
        return names;
      },
    });
    return recorder.durationByRoute;
  }

  return {
    routes: operations.map(formatRoute),
    seedAccount: (domainCount) => seedPortfolio(server, domainCount),
    deleteAccount: (account) => runWalk(account, walkAccountDeletion),
    /** Each duration includes the tasks that the schedule enqueues. */
    runSchedules: async (account) => {
      // Makes the account's periodic work due again.
      for (const table of ['rdap_lookups', 'listing_view_snapshots'])
        await server.queryRows(`DELETE FROM ${table} WHERE user_id = $1`, [account?.userId]);
      const { durationByRoute, recordDuration } = createRecorder(server, []);
      for (const { name, run } of schedules)
        await recordDuration(`Schedule ${name}`, () =>
          run(server.context).then(server.waitForTasks),
        );
      return durationByRoute;
    },
    walkRoutes: (account) =>
      runWalk(account, async (baseWalk) => {
        const [name] = await baseWalk.addDomains(1, { locked: false });
        const walk = { ...baseWalk, name };
        await walkSaleRoutes(walk);
        await walkSimpleReads(walk, operations);
        await walkDomainRoutes(walk);
        await walkOrderRoutes(walk);
        await walkAccountRoutes(walk);
      }),
  };
}
