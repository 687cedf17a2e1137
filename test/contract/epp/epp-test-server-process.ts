import { seedDomain } from './epp-state';
import { startEppTestServer } from './start-epp-test-server';

// The benchmark's registry. It seeds the domains of each message and replies with the number of
// commands that it has received.
const server = await startEppTestServer({ latencyMs: Number(process.argv[2]) });
process.on('message', (domains) => {
  for (const { name, nameservers } of domains) seedDomain(server.state, name, { nameservers });
  process.send(server.exchanges.splice(0).length);
});
process.on('disconnect', () => server.stop());
process.send(server.environment);
