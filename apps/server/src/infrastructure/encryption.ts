import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Authenticated encryption of stored secrets, as `<key id>.<base64url of nonce, data, tag>`. */
export interface Encryption {
  /** Prefix of every ciphertext under the current key. Key rotation re-encrypts all others. */
  readonly currentKeyPrefix: string;
  encrypt(plaintext: string): string;
  /** Throws if `ciphertext` was altered or its key is not configured. */
  decrypt(ciphertext: string): string;
}

interface EncryptionKey {
  prefix: string;
  bytes: Buffer;
}

function parseKey(encodedKey: string, index: number): EncryptionKey {
  const bytes = Buffer.from(encodedKey, 'base64');
  if (bytes.length !== KEY_BYTE_COUNT) {
    throw new Error(
      `Encryption key at index ${index} decodes to ${bytes.length} bytes, expected ${KEY_BYTE_COUNT}`,
    );
  }
  return { prefix: `${createHash('sha256').update(bytes).digest('hex').slice(0, 12)}.`, bytes };
}

/** @param keys Base64-encoded 32-byte keys. The first encrypts; all decrypt. */
export function createEncryption(keys: string[]): Encryption {
  const parsedKeys = keys.map(parseKey);
  const [currentKey] = parsedKeys;
  if (!currentKey) throw new Error('keys is empty, expected at least one encryption key');

  return {
    currentKeyPrefix: currentKey.prefix,

    encrypt(plaintext) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, currentKey.bytes, nonce);
      const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return currentKey.prefix + Buffer.concat(parts).toString('base64url');
    },

    decrypt(ciphertext) {
      const key = parsedKeys.find(({ prefix }) => ciphertext.startsWith(prefix));
      if (!key) throw new Error('The key id of ciphertext matches no configured encryption key');
      const bytes = Buffer.from(ciphertext.slice(key.prefix.length), 'base64url');
      const decipher = createDecipheriv(ALGORITHM, key.bytes, bytes.subarray(0, NONCE_BYTE_COUNT), {
        authTagLength: TAG_BYTE_COUNT,
      });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
      const data = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return Buffer.concat([decipher.update(data), decipher.final()]).toString('utf8');
    },
  };
}
