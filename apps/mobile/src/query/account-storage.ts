import { useSession } from '@/api/session';
import type { KeyValueStorage } from '@/platform/platform-services';

export type AccountStorage = Omit<KeyValueStorage, 'getAllKeys'>;

const KEY_PREFIX = 'account:';

/** Storage for one account's cached data. It drops a write that completes after sign-out. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `${KEY_PREFIX}${userId}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (useSession.getState().user?.id === userId) await storage.setItem(prefix + key, value);
    },
  };
}

/** Erases the cached data of every account other than `currentUserId`. */
export async function eraseOtherAccounts(
  storage: KeyValueStorage,
  currentUserId: string | undefined,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const staleKeys = keys.filter(
    (key) => key.startsWith(KEY_PREFIX) && key.split(':')[1] !== currentUserId,
  );
  await Promise.all(staleKeys.map((key) => storage.removeItem(key)));
}
