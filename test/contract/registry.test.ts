import { createPool } from '@domain-manager/server/infrastructure/database/pool';
import { addDays } from 'date-fns';
import { describe } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database/create-database';
import { createFakeRegistry } from '../../dev/fakes/registry/create-fake-registry';
import { startEppBackend, startNamecomBackend } from './registry-backends';
import { defineRegistryContract } from './registry-contract';

async function startStandInBackend() {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 2);
  await pool.query('CREATE SCHEMA IF NOT EXISTS fakes');
  const registry = await createFakeRegistry({ pool, clock: { now: () => new Date() } });
  function seedDomain(name, sponsored) {
    const term = { registeredAt: addDays(new Date(), -100), expiresAt: addDays(new Date(), 265) };
    return registry.seedDomains([{ name, sponsored, ...term, nameservers: [], locked: false }]);
  }
  return {
    ...registry,
    registry,
    stop: () => pool.end().then(() => database.drop()),
    seedForeignDomain: (name) => seedDomain(name, false),
    seedOwnDomain: (name) => seedDomain(name, true),
    async readContact(name) {
      const { registrant, privacy } = (await registry.readDomain(name)).contacts;
      return { email: registrant.email, privacy };
    },
    dropNextReply: (method) => registry.injectFault({ method, kind: 'timeout_after', count: 1 }),
  };
}

describe('stand-in', () => defineRegistryContract(startStandInBackend));
describe('EPP adapter', () => defineRegistryContract(startEppBackend));
describe('Name.com adapter', () => defineRegistryContract(startNamecomBackend));
