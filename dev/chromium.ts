import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const WEB_DIRECTORY = new URL('../apps/mobile/dist/web', import.meta.url);

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE = '/Applications/Chromium.app/Contents/MacOS/Chromium';

export function getChromiumLaunchOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? [...candidates, MACOS_EXECUTABLE].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
