import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';
import { startProcess } from './start-process';
import { findFreePort } from './start-temporary-server';

export interface PowerDns {
  port: number;
  /** Runs dig against this server and returns its trimmed output. */
  runDig(...digArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

/** Runs deploy/powerdns/pdns.conf on a loopback port, for tests and benchmarks. */
export async function startPowerDns(databaseUrl: string): Promise<PowerDns> {
  const port = await findFreePort();
  const socketDirectory = await mkdtemp(join(tmpdir(), 'powerdns-'));
  const connection = new pg.Client(databaseUrl);
  const settings = {
    'config-dir': fileURLToPath(new URL('../deploy/powerdns', import.meta.url)),
    'socket-dir': socketDirectory,
    'local-address': '127.0.0.1',
    'local-port': port,
    'gpgsql-host': connection.host,
    'gpgsql-port': connection.port,
    'gpgsql-dbname': connection.database,
    'gpgsql-user': connection.user,
    'gpgsql-password': connection.password ?? '',
  };
  const server = await startProcess(
    'pdns_server',
    Object.entries(settings).map(([name, value]) => `--${name}=${value}`),
    /ready to distribute questions/,
    { env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` } },
  );
  return {
    port,
    async runDig(...digArguments) {
      const { stdout } = await promisify(execFile)('dig', [
        '@127.0.0.1',
        '-p',
        String(port),
        ...digArguments,
      ]);
      return stdout.trim();
    },
    async stop() {
      await server.stop();
      await rm(socketDirectory, { recursive: true });
    },
  };
}
