import { createRegistry } from '@domain-manager/server/adapters/registry/create-registry';
import { registrySettings } from '@domain-manager/server/adapters/registry/registry-settings';
import { pino } from 'pino';
import * as epp from './epp/epp-state';
import { startEppTestServer } from './epp/start-epp-test-server';
import { seedDomain as seedNamecomDomain } from './namecom/namecom-routes';
import { startNamecomTestServer } from './namecom/start-namecom-test-server';

// A back end is a registry plus the means to inspect it and to act as another registrar.

export function createTestRegistry(environment) {
  return createRegistry(registrySettings.parse(environment), pino({ level: 'silent' }));
}

function connectBackend(server) {
  const registry = createTestRegistry(server.environment);
  return {
    server,
    registry,
    async stop() {
      await registry.close();
      await server.stop();
    },
  };
}

export async function startEppBackend() {
  const server = await startEppTestServer();
  const { state } = server;
  function changeTransfer(name, change, argument) {
    change(state.domains.get(name), argument);
    epp.queueMessage(state, epp.formatTransfer(state.domains.get(name)));
  }
  return {
    ...connectBackend(server),
    seedForeignDomain: (name, authCode) =>
      epp.seedDomain(state, name, { sponsor: epp.OTHER_CLIENT_ID, authCode }),
    seedOwnDomain: (name) => epp.seedDomain(state, name),
    readContact: (name) => state.contacts.get(state.domains.get(name).registrant),
    completeTransferIn: (name) => changeTransfer(name, epp.endTransfer, 'serverApproved'),
    rejectTransferIn: (name) => changeTransfer(name, epp.endTransfer, 'clientRejected'),
    startTransferOut: (name) => changeTransfer(name, epp.startTransfer, epp.OTHER_CLIENT_ID),
    dropNextReply(method) {
      server.intercept = (commandName, socket) => {
        if (commandName !== (method === 'register' ? 'domain:create' : 'domain:renew'))
          return false;
        server.intercept = undefined;
        socket.destroy();
        return true;
      };
    },
  };
}

export async function startNamecomBackend() {
  const server = await startNamecomTestServer();
  const { state } = server;
  return {
    ...connectBackend(server),
    seedForeignDomain: (name, authCode) => state.foreignAuthCodes.set(name, authCode),
    seedOwnDomain: (name) => seedNamecomDomain(state, { domainName: name }),
    readContact(name) {
      const { contacts, privacyEnabled } = state.entries.get(name).domain;
      return { email: contacts.registrant.email, privacy: privacyEnabled };
    },
    completeTransferIn(name) {
      state.transfers.get(name).status = 'completed';
      seedNamecomDomain(state, { domainName: name });
    },
    rejectTransferIn: (name) => (state.transfers.get(name).status = 'rejected'),
    startTransferOut: (name) => (state.entries.get(name).isLeaving = true),
    dropNextReply(method) {
      const route = method === 'register' ? 'POST /domains' : 'POST /domains/{domainName}:renew';
      server.faults.push({ route, status: 504, acts: true });
    },
  };
}
