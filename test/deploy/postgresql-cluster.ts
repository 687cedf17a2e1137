import { execFileSync } from 'node:child_process';
import { chown, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from 'vitest';
import { startProcess } from '../../dev/start-process';
import { findFreePort } from '../../dev/start-temporary-server';

function readOutput(command, commandArguments, options) {
  return execFileSync(command, commandArguments, {
    ...options,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  const userArguments = process.getuid() === 0 ? ['postgres'] : [];
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readOutput('id', [flag, ...userArguments])));
  return { uid, gid };
}

/** Creates a temporary cluster that is archived, backed up and restored with the files in deploy/. */
export async function startArchivedCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'cluster-'));
  const owner = getClusterOwner();
  const port = await findFreePort();
  const PATH = `${readOutput('pg_config', ['--bindir'])}:${process.env.PATH}`;
  const options = {
    ...owner,
    cwd: directory,
    env: { PATH, PGHOST: '127.0.0.1', PGPORT: port, PGUSER: 'postgres' },
  };
  const runCommand = (command, ...commandArguments) =>
    readOutput(command, commandArguments, options);
  const runPsql = (...psqlArguments) =>
    runCommand('psql', '-XAt', '--set', 'ON_ERROR_STOP=1', ...psqlArguments);
  const startServer = () =>
    startProcess(
      'postgres',
      ['-D', 'data', '-k', directory, '-h', '127.0.0.1'],
      /ready to accept connections/,
      options,
    );

  await cp('deploy', join(directory, 'deploy'), { recursive: true });
  await chown(directory, owner.uid, owner.gid);
  runCommand(
    'initdb',
    '--no-sync',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    'data',
  );
  runCommand('mkdir', '-p', 'backup/wal');
  let server = await startServer();
  runPsql(
    '-c',
    'CREATE ROLE domain_manager LOGIN',
    '-c',
    'CREATE DATABASE domain_manager OWNER domain_manager',
  );
  runPsql(
    '--set',
    `backup_directory=${directory}/backup`,
    '--file',
    'deploy/postgresql/enable-archiving.sql',
  );
  await server.stop('SIGINT');
  server = await startServer();

  return {
    getUrl: (role) => `postgres://${role}@127.0.0.1:${port}/domain_manager`,
    runPsql: (...psqlArguments) => runPsql('--dbname', 'domain_manager', ...psqlArguments),
    createBaseBackup: () => runCommand('deploy/postgresql/create-base-backup', 'backup'),
    /** Archives the WAL written so far, and none that is written later. */
    async finishArchiving() {
      const walFile = runPsql('-c', 'SELECT pg_walfile_name(pg_switch_wal())');
      await expect
        .poll(() => runCommand('ls', 'data/pg_wal/archive_status'))
        .toContain(`${walFile}.done`);
      runPsql('-c', `ALTER SYSTEM SET archive_command = ''`, '-c', 'SELECT pg_reload_conf()');
    },
    async crashAndRecover() {
      await server.stop('SIGQUIT');
      server = await startServer();
    },
    /** Loses the data directory, with any WAL that is not archived, and starts from the backup. */
    async destroyAndRestore() {
      await server.stop('SIGQUIT');
      runCommand('rm', '-r', 'data');
      runCommand('deploy/postgresql/restore-backup', 'backup', 'data');
      server = await startServer();
    },
    async stop() {
      await server.stop('SIGQUIT');
      await rm(directory, { recursive: true });
    },
  };
}
