import { randomUUID } from 'node:crypto';

export const OTHER_NAMESERVERS = ['ns1.other.example', 'ns2.other.example'];
export const THIRD_NAMESERVERS = ['ns1.third.example', 'ns2.third.example'];
export const ADDRESS = { type: 'A', host: 'www', value: '192.0.2.1', ttl: 300 };
export const CNAME = { type: 'CNAME', host: 'www', value: 'sites.example.org', ttl: 300 };
export const MX = { type: 'MX', host: '@', value: 'mx.example.org', ttl: 300, priority: 10 };
export const DS_RECORD = { keyTag: 2371, algorithm: 13, digestType: 2, digest: 'AB'.repeat(32) };

/** Creates an account whose methods default to the first of its `domainCount` names. */
export async function createZoneOwner(server, domainCount = 1) {
  const names = Array.from({ length: domainCount }, (_, index) => `d${index}-${randomUUID()}.com`);
  const owner = await server.createAccount({ names });
  return {
    ...owner,
    names,
    name: names[0],
    path: `/v1/domains/${names[0]}`,
    addRecord: (record, name = names[0]) => owner.post(`/v1/domains/${name}/dns-records`, record),
    async listRecords(name = names[0]) {
      const { body } = await owner.get(`/v1/domains/${name}/dns-records`);
      return body.items.map(({ type, host, value }) => `${type} ${host} ${value}`);
    },
  };
}

/** Returns the records that PowerDNS would serve for `name`. */
export function lookUpName(server, name) {
  return server.queryRows(
    'SELECT type, content, prio FROM powerdns.records WHERE name = $1 ORDER BY 1, 2',
    [name],
  );
}

export async function changeAsSystem(server, name, operation) {
  const [{ id }] = await server.queryRows('SELECT id FROM domains WHERE name = $1', [name]);
  await server.context.database.runAsSystem((transaction) => operation(transaction, id));
  await server.waitForTasks();
}
