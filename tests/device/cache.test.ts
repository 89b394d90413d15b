import { keychainItems, nativeKeychain } from './support/nativeKeychain';
import type { Configuration } from 'react-native-mmkv';
import { createEncryptedCache } from '../../src/device/cache';
import { keychain } from '../../src/device/keychain';

const mockFiles = new Map();

// MMKV's own mock keeps nothing between instances and ignores the key.
jest.mock('react-native-mmkv', () => ({
  existsMMKV: (id: string) => mockFiles.has(id),
  deleteMMKV: (id: string) => mockFiles.delete(id),
  createMMKV(options: Configuration) {
    if (!mockFiles.has(options.id)) {
      mockFiles.set(options.id, { ...options, values: new Map() });
    }
    const { encryptionKey, values } = mockFiles.get(options.id);
    if (encryptionKey !== options.encryptionKey) throw new Error('Wrong key');
    return {
      getString: values.get.bind(values),
      set: values.set.bind(values),
      remove: values.delete.bind(values),
      trim() {},
    };
  },
}));

const launch = createEncryptedCache;

beforeEach(() => mockFiles.clear());

test('what is saved is there at the next launch, until it is removed', async () => {
  await launch().setItem('keys', 'Beach flat');
  expect(await launch().getItem('keys')).toBe('Beach flat');

  await launch().removeItem('keys');
  expect(await launch().getItem('keys')).toBeNull();
});

test('the file is encrypted under a key of 32 bytes from the keychain', async () => {
  await launch().setItem('keys', 'Beach flat');

  const key = await keychain.read('cacheKey');
  expect(Buffer.byteLength(key)).toBe(32);
  expect([...mockFiles.values()]).toMatchObject([
    { encryptionKey: key, encryptionType: 'AES-256' },
  ]);
});

test('calls that race at the first launch share one key', async () => {
  const cache = launch();
  await Promise.all([cache.setItem('a', '1'), cache.setItem('b', '2')]);

  expect(await launch().getItem('a')).toBe('1');
  expect(await launch().getItem('b')).toBe('2');
});

test('a reinstall that the keychain survived starts empty, under a new key', async () => {
  await launch().setItem('keys', 'Beach flat');
  const oldKey = await keychain.read('cacheKey');
  mockFiles.clear();

  expect(await launch().getItem('keys')).toBeNull();
  expect(await keychain.read('cacheKey')).not.toBe(oldKey);
});

test('a file whose key is lost is dropped', async () => {
  await launch().setItem('keys', 'Beach flat');
  keychainItems.clear();

  expect(await launch().getItem('keys')).toBeNull();
});

test('a keychain that fails once costs no data', async () => {
  await launch().setItem('keys', 'Beach flat');
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Locked'),
  );

  const cache = launch();
  await expect(cache.getItem('keys')).rejects.toThrow('Locked');
  expect(await cache.getItem('keys')).toBe('Beach flat');
});
