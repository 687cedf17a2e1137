import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStorage } from './platform-services';

export const storage: KeyValueStorage = Storage;
