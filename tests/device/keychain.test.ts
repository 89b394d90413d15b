import { nativeKeychain } from './support/nativeKeychain';
import { keychain } from '../../src/device/keychain';

const failNextRead = (code: string) =>
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    Object.assign(new Error(code), { code }),
  );

test('each secret is kept and removed by itself', async () => {
  await keychain.write('session', 'a token');
  await keychain.write('codes', 'some codes');
  await keychain.remove('session');

  expect(await keychain.read('session')).toBeNull();
  expect(await keychain.read('codes')).toBe('some codes');
});

test('a secret stays on this phone and needs no prompt', async () => {
  await keychain.write('session', 'a token');

  const [options] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('cloudSync');
});

test('a secret that can never be deciphered again is absent', async () => {
  failNextRead('E_CRYPTO_FAILED');
  expect(await keychain.read('session')).toBeNull();
});

test('a keychain that is out of reach is not taken for an empty one', async () => {
  failNextRead('E_KEYSTORE_ACCESS_ERROR');
  await expect(keychain.read('session')).rejects.toThrow('ACCESS_ERROR');
});
