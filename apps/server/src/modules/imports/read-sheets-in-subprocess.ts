import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type readXlsxFile from 'read-excel-file/node';

type Sheets = Awaited<ReturnType<typeof readXlsxFile>>;

const require = createRequire(import.meta.url);

const TIMEOUT_MS = 120_000;
const READER_SCRIPT = `process.once('message', async (archive) => {
  const readXlsxFile = require(process.argv[1]);
  process.send(await readXlsxFile(archive), () => process.disconnect());
})`;

/**
 * Returns undefined if the reader fails on `archive`. On a large workbook, the reader holds several
 * copies of the XML and blocks for seconds, so it runs outside the server's process.
 */
export async function readSheetsInSubprocess(archive: Buffer): Promise<Sheets | undefined> {
  const subprocess = spawn(
    process.execPath,
    ['--eval', READER_SCRIPT, require.resolve('read-excel-file/node')],
    {
      env: {},
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
      timeout: TIMEOUT_MS,
    },
  );
  let sheets: Sheets | undefined;
  subprocess.once('message', (message: Sheets) => (sheets = message));
  subprocess.send(archive);
  await once(subprocess, 'close');
  return sheets;
}
