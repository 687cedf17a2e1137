import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createServer } from 'node:tls';
import { decodeFrames, encodeFrame } from '@domain-manager/server/adapters/epp/framing';
import { createTestCertificate } from './create-test-certificate';
import {
  CommandError,
  formatGreeting,
  formatResponse,
  parseXml,
  refuseIf,
  selectAll,
  selectTexts,
  URN,
} from './epp-frames';
import { queryHandlers } from './epp-queries';
import { CLIENT_ID, createEppState } from './epp-state';
import { transformHandlers } from './epp-transforms';

const PASSWORD = 'test<&>password';
const DEFAULT_EXTENSIONS = [
  'rgp-1.0',
  'secDNS-1.1',
  'epp:fee-1.0',
  'epp:secure-authinfo-transfer-1.0',
];

const handlers = {
  ...queryHandlers,
  ...transformHandlers,
  login({ command, session }) {
    refuseIf(
      selectTexts(command, 'clID')[0] !== CLIENT_ID || selectTexts(command, 'pw')[0] !== PASSWORD,
      2200,
    );
    session.extensionUris = selectTexts(command, 'extURI');
    return {};
  },
  logout: () => ({ resultCode: 1500 }),
};

/** Returns a key of `handlers`, such as `domain:create`, or `hello`. */
function getCommandName(command) {
  const objectType = command.firstChild?.namespaceURI.slice(URN.length).split('-')[0] ?? 'epp';
  return objectType === 'epp' ? command.localName : `${objectType}:${command.localName}`;
}

/**
 * Starts a stateful EPP registry on loopback that requires a client certificate. `environment`
 * configures it as the provider "epp" for all extensions. A test can set `latencyMs`, or
 * `intercept(commandName, socket)`, which runs after a command and returns true to drop the reply.
 */
export async function startEppTestServer({ extensions = DEFAULT_EXTENSIONS, latencyMs = 0 } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'epp-test-server-'));
  const serverFiles = createTestCertificate(directory, 'server');
  const clientFiles = createTestCertificate(directory, 'client');
  const transactionIds = new Set();
  const testServer = { state: createEppState(), exchanges: [], sockets: new Set(), latencyMs };

  function runCommand(root, command, session) {
    const [clTRID] = selectTexts(root, 'clTRID');
    const [extension] = selectAll(root, 'extension');
    const ids = { clTRID, svTRID: `SV-${transactionIds.size}` };
    try {
      refuseIf(transactionIds.has(clTRID), 2306, 'clTRID was used before');
      transactionIds.add(clTRID);
      refuseIf(!session.extensionUris && command.localName !== 'login', 2002);
      for (const { namespaceURI } of Array.from(extension?.childNodes ?? [])) {
        refuseIf(!session.extensionUris.includes(namespaceURI), 2103);
      }
      const request = {
        state: testServer.state,
        name: selectTexts(command, 'name')[0],
        command,
        extension,
        session,
      };
      return formatResponse(handlers[getCommandName(command)](request), ids);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      return formatResponse(error, ids);
    }
  }

  async function serveSession(socket) {
    const session = {};
    socket.write(encodeFrame(formatGreeting(extensions)));
    for await (const request of decodeFrames(socket)) {
      const latency = testServer.latencyMs > 0 && delay(testServer.latencyMs);
      const root = parseXml(request);
      const command = root.firstChild.firstChild ?? root.firstChild;
      const commandName = getCommandName(command);
      const response =
        commandName === 'hello' ? formatGreeting(extensions) : runCommand(root, command, session);
      testServer.exchanges.push({ commandName, request, response });
      await latency;
      if (!(await testServer.intercept?.(commandName, socket))) socket.write(encodeFrame(response));
    }
  }

  const server = createServer(
    {
      cert: readFileSync(serverFiles.certificateFile),
      key: readFileSync(serverFiles.keyFile),
      ca: readFileSync(clientFiles.certificateFile),
      requestCert: true,
      noDelay: true,
    },
    (socket) => {
      testServer.sockets.add(socket);
      socket.on('close', () => testServer.sockets.delete(socket));
      serveSession(socket).catch((error) => {
        // Errors with a code are those of a closed socket.
        if (!error.code) throw error;
      });
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(testServer, {
    environment: {
      REGISTRY_PROVIDERS: 'epp',
      REGISTRY_EPP_TYPE: 'epp',
      REGISTRY_EPP_TLDS: '*',
      REGISTRY_EPP_MARKUP_PERCENT: '0',
      REGISTRY_EPP_HOST: '127.0.0.1',
      REGISTRY_EPP_PORT: String(server.address().port),
      REGISTRY_EPP_CLIENT_ID: CLIENT_ID,
      REGISTRY_EPP_PASSWORD: PASSWORD,
      REGISTRY_EPP_CERTIFICATE_FILE: clientFiles.certificateFile,
      REGISTRY_EPP_KEY_FILE: clientFiles.keyFile,
      REGISTRY_EPP_CA_FILE: serverFiles.certificateFile,
    },
    async stop() {
      for (const socket of testServer.sockets) socket.destroy();
      await once(server.close(), 'close');
      rmSync(directory, { recursive: true });
    },
  });
}
