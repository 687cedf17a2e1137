import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';

const RECORD = { type: 'A', host: 'shop', value: '192.0.2.1', ttl: 300 };
const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
const DS_RECORD = { keyTag: 1, algorithm: 13, digestType: 2, digest: 'ab'.repeat(32) };

async function createItem(owner, path, body) {
  return `${path}/${(await owner.post(path, body)).body.id}`;
}

async function walkFilteredReads({ server, owner, account: { groupId, portfolioId } }) {
  const year = server.context.clock.now().getUTCFullYear() - 1;
  for (const path of [
    '/v1/domains?sort=-expiresAt&forSale=true',
    `/v1/domains?nameserver=ns1.example.net&groupId=${groupId}`,
    '/v1/listings?sort=-priceMinor&nameContains=ar',
    '/v1/market?sort=priceMinor&nameContains=ar',
    '/v1/search?query=stone',
    '/v1/renewal-queue?dayCount=60',
    `/v1/insights?portfolioId=${portfolioId}`,
    ...['expenses', 'sales'].flatMap((report) => [
      `/v1/insights/${report}?year=${year}`,
      `/v1/insights/${report}?year=${year}&portfolioId=${portfolioId}`,
    ]),
  ])
    await owner.get(path);
}

async function walkZone({ owner, name }) {
  const path = `/v1/domains/${name}`;
  const recordPath = await createItem(owner, `${path}/dns-records`, RECORD);
  await owner.put(recordPath, { ...RECORD, ttl: 600 });
  await owner.delete(
    await createItem(owner, '/v1/dns-templates', { name: 'Shop', domainName: name }),
  );
  await owner.delete(recordPath);
  await owner.post(`${path}/zone/import`, { records: [RECORD] });
  await owner.post(`${path}/zone/template`, { templateId: 'google-workspace' });
  await owner.delete(`${path}/listing`);
  await owner.patch(path, { nameservers: NAMESERVERS });
  await owner.put(`${path}/ds-records`, { records: [DS_RECORD] });
  await owner.patch(`${path}/costs`, { acquisitionPriceMinor: 1200, acquisitionCurrency: 'USD' });
}

async function walkNamedItems({ owner }) {
  for (const path of ['/v1/groups', '/v1/portfolios']) {
    const itemPath = await createItem(owner, path, { name: 'Parked' });
    await owner.patch(itemPath, { name: 'Unused' });
    await owner.delete(itemPath);
  }
  await owner.delete(await createItem(owner, '/v1/saved-filters', { name: 'All', filter: {} }));
  await owner.delete(
    await createItem(owner, '/v1/nameserver-sets', { name: 'Host', nameservers: NAMESERVERS }),
  );
}

async function walkAuthCodes({ owner, name, selection, account: { password } }) {
  for (const operation of ['reveal', 'regenerate'])
    await owner.post(`/v1/domains/${name}/auth-code/${operation}`, { password });
  const request = { password, selection, operation: 'reveal' };
  const { id, downloadToken } = (await owner.post('/v1/auth-code-exports', request)).body;
  await owner.get(`/v1/auth-code-exports/${id}`);
  await owner.post(`/v1/auth-code-exports/${id}/download`, { downloadToken });
}

async function walkContacts({ owner, name }) {
  const [defaultContact] = (await owner.get('/v1/contacts')).body.items;
  const { id } = (await owner.post('/v1/contacts', SAMPLE_CONTACT)).body;
  await owner.put(`/v1/domains/${name}/registrant`, { contactId: id });
  await owner.put(`/v1/contacts/${id}`, { ...SAMPLE_CONTACT, organization: 'Ellery Holdings' });
  await owner.put(`/v1/domains/${name}/registrant`, { contactId: defaultContact.id });
  await owner.post(`/v1/contacts/${id}/default`);
  await owner.delete(`/v1/contacts/${id}`);
}

async function walkBulkJobs({ server, owner, selection, account: { userId } }) {
  await owner.post('/v1/exports/zones', { selection });
  const change = { selection, action: 'adjust_price', params: { percent: 10 } };
  const { id: planId } = (await owner.post('/v1/bulk-plans', change)).body;
  await owner.patch(`/v1/bulk-plans/${planId}`, { includeInUse: 'all' });
  await owner.get(`/v1/bulk-plans/${planId}/items`);
  const { id } = (await owner.post('/v1/bulk-jobs', { planId })).body;
  const path = `/v1/bulk-jobs/${id}`;
  await server.queryRows(
    `WITH successes AS (DELETE FROM bulk_job_successes WHERE user_id = $1 AND job_id = $2 RETURNING *)
     INSERT INTO bulk_job_failures (user_id, job_id, domain_id, error_code, error, target)
     SELECT user_id, job_id, domain_id, 'domain_busy', 'Busy.', json_build_object('domainId', domain_id)
     FROM successes, unnest(domain_ids) AS domain_id`,
    [userId, id],
  );
  for (const suffix of ['', '/items', '/failures.csv']) await owner.get(path + suffix);
  await owner.post(`${path}/cancel`);
  await owner.post(`${path}/revert`);
  await owner.post(`${path}/retry`, {});
}

async function walkTrackedNames({ owner, generateNames, nameCount }) {
  const names = generateNames(nameCount);
  const file = Buffer.from(
    ['Domain,Registrar', ...names.map((name) => `${name},Porkbun`)].join('\n'),
  );
  await owner.post('/v1/imports/preview?kind=portfolio', file);
  await owner.post('/v1/imports', file);
  await owner.get(`/v1/domains/${names[0]}/tracking`);
  await owner.post(`/v1/domains/${names[0]}/tracking/refresh`);
  await owner.post('/v1/external-domains/resolve', { selection: { names } });
  await owner.post('/v1/external-domains/verify', { names: names.slice(0, 1) });
  await owner.post('/v1/external-domains/untrack', { selection: { names } });
  await owner.post('/v1/watched-names', { name: 'coffee.com' });
  await owner.delete('/v1/watched-names/coffee.com');
}

export async function walkDomainRoutes(walk) {
  await walkFilteredReads(walk);
  await walkZone(walk);
  await walkNamedItems(walk);
  await walkAuthCodes(walk);
  await walkContacts(walk);
  await walkBulkJobs(walk);
  await walkTrackedNames(walk);
}
