import 'react-native-get-random-values';
import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV,
} from 'react-native-mmkv';
import type { CacheService } from '../services/cache';
import { keychain } from './keychain';

declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array };

const FILE = 'cache';

/** MMKV takes a text of 32 bytes at most. Six random bits a character make 192. */
function randomKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(32));
  return String.fromCharCode(...bytes.map((byte) => 0x30 + (byte % 64)));
}

/**
 * A reinstall leaves a key without its file, and a lost keychain a file without
 * its key. Both start empty, under a new key.
 */
async function encryptionKey(): Promise<string> {
  const kept = existsMMKV(FILE) ? await keychain.read('cacheKey') : null;
  if (kept) return kept;

  deleteMMKV(FILE);
  const key = randomKey();
  await keychain.write('cacheKey', key);
  return key;
}

export function createEncryptedCache(): CacheService {
  let opening: Promise<MMKV> | undefined;

  const open = () =>
    (opening ??= encryptionKey().then(
      (key) =>
        createMMKV({ id: FILE, encryptionKey: key, encryptionType: 'AES-256' }),
      (error: unknown) => {
        opening = undefined;
        throw error;
      },
    ));

  return {
    getItem: async (name) => (await open()).getString(name) ?? null,
    setItem: async (name, value) => (await open()).set(name, value),
    async removeItem(name) {
      const storage = await open();
      storage.remove(name);
      // MMKV only appends, so the value would stay in the file.
      storage.trim();
    },
  };
}
