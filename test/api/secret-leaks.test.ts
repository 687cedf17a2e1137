import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createSentryErrorReporter } from '@domain-manager/server/adapters/sentry-error-reporter';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createTokenClient,
  enableSecurityMode,
  generateTotpCode,
  getMailedLink,
  signIn,
} from '../support/accounts';
import { addToCart, submitOrder } from '../support/orders';
import { startTestServer } from '../support/test-server';

const logLines = [];
const sentryEnvelopes = [];
const sentryServer = createServer(async (request, response) => {
  sentryEnvelopes.push(await text(request));
  response.end('{}');
});
let errorReporter;
let server;

beforeAll(async () => {
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
  errorReporter = await createSentryErrorReporter(
    `http://key@127.0.0.1:${sentryServer.address().port}/1`,
  );
  server = await startTestServer({
    errorReporter,
    environment: { LOG_LEVEL: 'debug' },
    logDestination: { write: (line) => logLines.push(line) },
  });
  await startRecordingWrites();
});
afterAll(async () => {
  await server.stop();
  sentryServer.close();
});

/** Records every row version, so the test covers a dump taken at any moment, queued tasks included. */
function startRecordingWrites() {
  return server.context.database.pool.query(`
    CREATE TABLE fakes.written_rows (table_name text, content text);
    CREATE FUNCTION fakes.record_row() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
    BEGIN
      INSERT INTO fakes.written_rows VALUES (TG_TABLE_NAME, to_json(NEW));
      RETURN NULL;
    END $$;
    DO $$ DECLARE source record;
    BEGIN
      FOR source IN
        SELECT * FROM pg_tables WHERE schemaname = 'public' OR tablename = '_private_jobs'
      LOOP
        EXECUTE format(
          'CREATE TRIGGER record_row AFTER INSERT OR UPDATE ON %I.%I
           FOR EACH ROW EXECUTE FUNCTION fakes.record_row()', source.schemaname, source.tablename);
      END LOOP;
    END $$`);
}

/** Runs every flow that handles a secret, and returns the secrets by name. */
async function runSecretFlows() {
  const newPassword = 'planted-second-password-5512';
  const transferAuthCode = 'Planted-transfer-code-77';
  const owner = await server.createAccount({
    names: ['planted.com'],
    password: 'planted-first-password-8841',
  });
  const { secret, biometric, recoveryCodes } = await enableSecurityMode(owner, 'both');
  const { challengeToken } = (await signIn(server, owner)).body;
  const { signInCode } = (await owner.post('/v1/security/sign-in-code', { biometric })).body;
  const session = await signIn(server, owner, {
    signInCode,
    totpCode: generateTotpCode(secret, 1),
  });
  const refreshed = await server.anonymous.post('/v1/auth/refresh', session.body);

  const revealed = await session.post('/v1/domains/planted.com/auth-code/reveal', { biometric });
  const regenerated = await session.post('/v1/domains/planted.com/auth-code/regenerate', {
    biometric,
  });
  const codeExport = await session.post('/v1/auth-code-exports', {
    biometric,
    selection: { filter: {} },
    operation: 'reveal',
  });
  await session.post('/v1/transfers', {
    items: [{ name: 'planted-incoming.com', authCode: transferAuthCode }],
  });
  await addToCart(owner, ['planted-incoming.com'], { kind: 'transfer' });
  expect((await submitOrder(owner)).status).toBeLessThan(300);
  const apiToken = await session.post('/v1/api-tokens', {
    name: 'Script',
    scopes: [],
    expiresInDays: 1,
  });
  await createTokenClient(server, apiToken.body.token).get('/v1/domains');
  await session.post('/v1/auth/reauthenticate', { recoveryCode: recoveryCodes[0] });

  await session.post('/v1/account/email', { email: 'planted@example.com' });
  const verificationLink = await getMailedLink(server, 'planted@example.com');
  await server.anonymous.post('/v1/auth/forgot-password', { email: owner.email });
  const resetLink = await getMailedLink(server, owner.email);
  await server.anonymous.post('/v1/auth/reset-password', { ...resetLink, password: newPassword });

  // An unexpected error in a request that carries secrets.
  await server.context.database.pool.query(
    'ALTER TABLE devices ADD CONSTRAINT planted_failure CHECK (false) NOT VALID',
  );
  const failure = await signIn(
    server,
    { ...owner, password: newPassword },
    { biometric, recoveryCode: recoveryCodes[1] },
  );
  expect(failure.status).toBe(500);

  return {
    password: owner.password,
    newPassword,
    totpSecret: secret,
    deviceSecret: biometric.secret,
    recoveryCode: recoveryCodes[1],
    normalizedRecoveryCode: recoveryCodes[1].replaceAll('-', ''),
    signInCode,
    challengeToken,
    accessToken: session.body.accessToken,
    refreshToken: session.body.refreshToken,
    rotatedRefreshToken: refreshed.body.refreshToken,
    revealedAuthCode: revealed.body.authCode,
    regeneratedAuthCode: regenerated.body.authCode,
    transferAuthCode,
    downloadToken: codeExport.body.downloadToken,
    apiToken: apiToken.body.token,
    verificationToken: verificationLink.token,
    resetToken: resetLink.token,
  };
}

test('no secret reaches logs, Sentry, task payloads or any table', async () => {
  const secrets = Object.entries(await runSecretFlows());
  await server.waitForTasks();
  await errorReporter.flushEvents();
  const { rows } = await server.context.database.pool.query('SELECT * FROM fakes.written_rows');
  const outputs = {
    logs: logLines.join(),
    sentry: sentryEnvelopes.join(),
    database: rows.map((row) => `${row.table_name} ${row.content}`).join(),
  };

  expect(outputs.logs).toContain('planted_failure');
  expect(outputs.sentry).toContain('planted_failure');
  expect(outputs.database).toMatch(/_private_jobs .*mailId/);
  expect(outputs.database).toContain('planted-incoming.com');
  expect(secrets.filter(([, value]) => !value)).toEqual([]);
  const leaks = Object.entries(outputs).flatMap(([outputName, output]) =>
    secrets.flatMap(([name, value]) => (output.includes(value) ? `${name} in ${outputName}` : [])),
  );
  expect(leaks).toEqual([]);
});
