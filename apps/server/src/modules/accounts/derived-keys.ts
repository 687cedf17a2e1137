import { createHmac, hkdfSync } from 'node:crypto';
import type { Context } from '../../infrastructure/context';

type KeyPurpose = 'access-token' | 'refresh-token' | 'sign-in-code';

/** Derives an independent key for `purpose` from the current encryption key. */
export function deriveKey(
  { configuration }: Context,
  purpose: KeyPurpose,
): Uint8Array<ArrayBuffer> {
  const [currentKey] = configuration.encryptionKeys;
  if (!currentKey) throw new Error('configuration.encryptionKeys is empty');
  return new Uint8Array(hkdfSync('sha256', currentKey, '', purpose, 32));
}

export function computeMac(context: Context, purpose: KeyPurpose, message: string): string {
  return createHmac('sha256', deriveKey(context, purpose)).update(message).digest('base64url');
}
