import { execFileSync } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProcess } from '../../dev/start-process';
import { findFreePort } from '../../dev/start-temporary-server';

/** Runs deploy/caddy/Caddyfile on loopback. Pebble issues certificates after real challenges. */
export async function startCaddy({ serviceHost, apiPort, dnsPort }) {
  const directory = await mkdtemp(join(tmpdir(), 'caddy-'));
  const [httpPort, httpsPort, acmePort, managementPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );
  const options = {
    cwd: directory,
    stdio: 'pipe',
    env: { PATH: process.env.PATH, HOME: directory },
  };

  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=pebble -addext subjectAltName=IP:127.0.0.1 -keyout pebble.key -out pebble.pem'.split(
      ' ',
    ),
    options,
  );
  await writeFile(
    join(directory, 'pebble.json'),
    JSON.stringify({
      pebble: {
        listenAddress: `127.0.0.1:${acmePort}`,
        managementListenAddress: `127.0.0.1:${managementPort}`,
        certificate: 'pebble.pem',
        privateKey: 'pebble.key',
        httpPort,
        tlsPort: httpsPort,
      },
    }),
  );
  const pebble = await startProcess(
    'pebble',
    ['-config', 'pebble.json', '-dnsserver', `127.0.0.1:${dnsPort}`],
    /ACME directory available/,
    {
      ...options,
      env: { ...options.env, PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0' },
    },
  );
  execFileSync(
    'curl',
    [
      '--retry',
      '5',
      '--retry-connrefused',
      '--cacert',
      'pebble.pem',
      '--output',
      'root.pem',
      `https://127.0.0.1:${managementPort}/roots/0`,
    ],
    options,
  );

  await copyFile('deploy/caddy/Caddyfile', join(directory, 'Caddyfile'));
  await mkdir(join(directory, 'options'));
  await writeFile(
    join(directory, 'options/test.caddy'),
    `admin off
    default_bind 127.0.0.1
    http_port ${httpPort}
    https_port ${httpsPort}
    ocsp_stapling off
    cert_issuer acme {
      dir https://127.0.0.1:${acmePort}/dir
      test_dir https://127.0.0.1:${acmePort}/dir
      trusted_roots pebble.pem
    }
    `,
  );
  const caddy = await startProcess(
    'caddy',
    ['run', '--config', 'Caddyfile'],
    /serving initial configuration/,
    {
      ...options,
      env: { ...options.env, SERVICE_HOST: serviceHost, API_ADDRESS: `127.0.0.1:${apiPort}` },
    },
  );

  return {
    httpPort,
    httpsPort,
    rootCertificatePath: join(directory, 'root.pem'),
    async stop() {
      await Promise.all([caddy.stop(), pebble.stop()]);
      await rm(directory, { recursive: true });
    },
  };
}
