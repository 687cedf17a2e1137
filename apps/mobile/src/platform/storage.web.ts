import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './platform-services';

// IndexedDB, because the replica exceeds localStorage's quota near 20,000 domains.
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
