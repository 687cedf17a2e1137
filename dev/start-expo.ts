import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoPort = process.env.EXPO_PORT || '8081';

export const EXPO_URL = `http://localhost:${expoPort}`;

/** Runs Expo's development server in this terminal. When it exits, this process stops too. */
export function startExpo(apiUrl: string): () => void {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cliPath, 'start', '--port', expoPort], {
    cwd: new URL('../apps/mobile', import.meta.url),
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl, ...process.env },
  });
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    process.kill(process.pid, 'SIGTERM');
  });
  return () => expo.kill();
}
