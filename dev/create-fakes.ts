import type { FastifyInstance } from 'fastify';
import type { Configuration } from '@domain-manager/server/infrastructure/configuration';
import { createPool } from '@domain-manager/server/infrastructure/database/pool';
import { createFakeClock, type FakeClock } from './fakes/create-fake-clock';
import {
  createFakeDnsResolver,
  type FakeDnsResolver,
} from './fakes/dns-resolver/create-fake-dns-resolver';
import {
  createFakePaymentGateway,
  type FakePaymentGateway,
} from './fakes/payment-gateway/create-fake-payment-gateway';
import {
  createFakePushSender,
  type FakePushSender,
} from './fakes/push-sender/create-fake-push-sender';
import {
  createFakeRdapClient,
  type FakeRdapClient,
} from './fakes/rdap-client/create-fake-rdap-client';
import { createFakeRegistry, type FakeRegistry } from './fakes/registry/create-fake-registry';

const POOL_SIZE = 6;

interface FakeHooks {
  registerRoutes(app: FastifyInstance): Promise<void> | void;
  close(): Promise<void> | void;
}

export interface Fakes extends FakeHooks {
  clock: FakeClock;
  dnsResolver: FakeDnsResolver;
  paymentGateway: FakePaymentGateway;
  pushSender: FakePushSender;
  rdapClient: FakeRdapClient;
  registry: FakeRegistry;
}

export async function createFakes({ databaseUrl, publicUrl }: Configuration): Promise<Fakes> {
  const pool = createPool(databaseUrl, POOL_SIZE);
  await pool.query('CREATE SCHEMA IF NOT EXISTS fakes');
  const clock = await createFakeClock(pool);
  const environment = { pool, clock, publicUrl };
  const providers = {
    dnsResolver: await createFakeDnsResolver(environment),
    paymentGateway: await createFakePaymentGateway(environment),
    pushSender: await createFakePushSender(environment),
    rdapClient: await createFakeRdapClient(environment),
    registry: await createFakeRegistry(environment),
  };
  const providerHooks = Object.values<Partial<FakeHooks>>(providers);
  return {
    ...providers,
    clock,
    async registerRoutes(app) {
      for (const hooks of providerHooks)
        await app.register(async (scope) => hooks.registerRoutes?.(scope));
    },
    async close() {
      for (const hooks of providerHooks) await hooks.close?.();
      await pool.end();
    },
  };
}
