import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEncryption } from './encryption';

const [oldKey, newKey] = [randomBytes(32).toString('base64'), randomBytes(32).toString('base64')];

test.each(['', 'a"b,c\\ ', 'pässwörd 🔑'])('round-trips %j with a new nonce', (plaintext) => {
  const encryption = createEncryption([oldKey]);
  const ciphertext = encryption.encrypt(plaintext);
  expect(encryption.decrypt(ciphertext)).toBe(plaintext);
  expect(encryption.encrypt(plaintext)).not.toBe(ciphertext);
});

test('decrypts with every configured key and encrypts with the first', () => {
  const oldCiphertext = createEncryption([oldKey]).encrypt('secret');
  const encryption = createEncryption([newKey, oldKey]);
  const newCiphertext = encryption.encrypt(encryption.decrypt(oldCiphertext));

  expect(oldCiphertext.startsWith(encryption.currentKeyPrefix)).toBe(false);
  expect(newCiphertext.startsWith(encryption.currentKeyPrefix)).toBe(true);
  expect(createEncryption([newKey]).decrypt(newCiphertext)).toBe('secret');
  expect(() => createEncryption([newKey]).decrypt(oldCiphertext)).toThrow('no configured');
});

test('rejects an altered ciphertext', () => {
  const encryption = createEncryption([oldKey]);
  expect(() => encryption.decrypt(`${encryption.encrypt('secret')}AAAA`)).toThrow();
});

test('rejects missing and short keys', () => {
  expect(() => createEncryption([])).toThrow('at least one');
  expect(() => createEncryption([oldKey, 'c2hvcnQ='])).toThrow('index 1 decodes to 5 bytes');
});
