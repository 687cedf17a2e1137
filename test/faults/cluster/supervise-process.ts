import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { buildOptions } from '../../../apps/server/build-options';

/** Inside apps/server, where the server's dependencies resolve. */
const BUNDLE_URL = new URL(
  `../../../apps/server/node_modules/.cache/faults/${process.pid}.mjs`,
  import.meta.url,
);

const MAX_OUTPUT_LENGTH = 20_000;
const CONNECTION_LOSS_PATTERN =
  /Connection terminated|terminating connection|connection error|ECONNRESET|EPIPE/;

/** Returns the function that deletes the bundle. */
export async function bundleServerProcess() {
  await build({
    ...buildOptions,
    entryPoints: [fileURLToPath(new URL('server-process.ts', import.meta.url))],
    outfile: fileURLToPath(BUNDLE_URL),
    sourcemap: false,
  });
  return () => rm(BUNDLE_URL);
}

/** Runs server-process.ts and restarts it after any exit, as a service manager does. */
export function superviseProcess({
  name,
  role,
  environment,
  providerDatabaseUrl,
  getSettings,
  onMessage,
  onCrash,
}) {
  let child;
  let startCount = 0;
  let isStopped = false;
  const supervisor = {
    role,
    port: Number(environment.PORT),
    isReady: false,
    sendSettings() {
      // A process that exits before delivery gets the settings after its restart.
      if (supervisor.isReady) child.send(getSettings(), () => undefined);
    },
    kill() {
      supervisor.isReady = false;
      return child.kill('SIGKILL');
    },
    async stop() {
      isStopped = true;
      if (supervisor.kill()) await once(child, 'exit');
    },
  };

  function startChild() {
    let output = '';
    child = fork(BUNDLE_URL, [role, `${name} ${startCount++}`, providerDatabaseUrl], {
      env: environment,
      execArgv: [],
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output = (output + chunk).slice(-MAX_OUTPUT_LENGTH)));
    child.on('message', (message) => {
      if (!message.isReady) return onMessage(message);
      supervisor.isReady = true;
      supervisor.sendSettings();
    });
    child.on('close', (exitCode, signal) => {
      // Exiting is the intended response to the loss of a database connection during startup.
      const isPlanned =
        child.killed || (!supervisor.isReady && CONNECTION_LOSS_PATTERN.test(output));
      if (!isPlanned) onCrash(new Error(`${name} exited with ${signal ?? exitCode}:\n${output}`));
      supervisor.isReady = false;
      if (!isStopped) startChild();
    });
  }

  startChild();
  return supervisor;
}
