import { spawn, type SpawnOptions } from 'node:child_process';

export interface RunningProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Sends the signal and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server process and resolves when its output matches `readyPattern`. */
export async function startProcess(
  command: string,
  commandArguments: string[],
  readyPattern: RegExp,
  options: SpawnOptions = {},
): Promise<RunningProcess> {
  const child = spawn(command, commandArguments, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (readyPattern.test(text)) resolve();
      });
    }
    child.on('error', (cause) =>
      reject(new Error(`Cannot run ${command}. Install it or add it to PATH.`, { cause })),
    );
    void exitCode.then((code) =>
      reject(new Error(`${command} exited with code ${code}:\n${output}`)),
    );
  });
  return {
    getOutput: () => output,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
