import { createScreenOpener } from '../support/screens/create-screen-opener';
import { SIGNED_IN_SCREENS } from '../support/screens/screen-catalog';
import { addTestControls } from '../support/test-server';
import { seedPortfolio } from './seed-portfolio';

const PARAMS_QUERY = `SELECT
  (SELECT min(name) FROM domains WHERE user_id = $1 AND status = 'active' AND registrar IS NULL AND NOT for_sale) AS "websiteName",
  (SELECT min(name) FROM domains WHERE user_id = $1 AND for_sale) AS "listedName",
  (SELECT max(name) FROM domains WHERE user_id = $1 AND for_sale) AS "editorialName",
  (SELECT min(name) FROM domains WHERE user_id = $1 AND registrar IS NOT NULL) AS "trackedName",
  (SELECT id FROM bulk_jobs WHERE user_id = $1 LIMIT 1) AS "jobId",
  (SELECT id FROM orders WHERE user_id = $1 LIMIT 1) AS "orderId",
  (SELECT id FROM inquiries WHERE user_id = $1 LIMIT 1) AS "inquiryId",
  (SELECT id FROM sales WHERE user_id = $1 LIMIT 1) AS "saleId",
  (SELECT id FROM notifications WHERE user_id = $1 LIMIT 1) AS "digestId"`;

/** Seeds an account for bench/rows/screens.ts, with the catalog's screens that a URL opens in it. */
export async function seedScreenWalk(seedServer, url, domainCount) {
  const server = addTestControls({ ...seedServer, url });
  const account = await seedPortfolio(server, domainCount);
  const [params] = await server.queryRows(PARAMS_QUERY, [account.userId]);
  const paths = [...new Set(SIGNED_IN_SCREENS.map(({ path }) => path))].filter((path) =>
    [...path.matchAll(/\{(\w+)\}/g)].every(([, key]) => key in params),
  );
  return {
    account,
    paths,
    createPathOpener(page) {
      const openScreen = createScreenOpener(page, params);
      return (path) => openScreen({ path });
    },
  };
}
