import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Writes a self-signed certificate for 127.0.0.1 into `directory` and returns the file paths. */
export function createTestCertificate(directory, name) {
  const certificateFile = join(directory, `${name}.crt`);
  const keyFile = join(directory, `${name}.key`);
  const options = `req -x509 -nodes -days 2 -newkey rsa:2048 -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
  try {
    execFileSync('openssl', [...options.split(' '), '-out', certificateFile, '-keyout', keyFile], {
      stdio: 'pipe',
    });
  } catch (cause) {
    throw new Error('The EPP test server needs the openssl command. Install OpenSSL.', { cause });
  }
  return { certificateFile, keyFile };
}
