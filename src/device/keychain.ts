import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretName } from '../services/secrets';

type ItemName = SecretName | 'cacheKey';

const item = (name: ItemName) => ({ service: `com.keygreet.app.${name}` });

/** Android has lost the Keystore key that the item was written under. */
const isUndecipherable = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'E_CRYPTO_FAILED';

/** Its items never leave this phone, by backup or by iCloud, and need no prompt. */
export const keychain = {
  async read(name: ItemName): Promise<string | null> {
    try {
      const found = await getGenericPassword(item(name));
      return found ? found.password : null;
    } catch (error) {
      if (isUndecipherable(error)) return null;
      throw error;
    }
  },

  async write(name: ItemName, value: string): Promise<void> {
    await setGenericPassword(name, value, {
      ...item(name),
      // A new code must be kept even if the phone locks while the reply is on its way.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async remove(name: ItemName): Promise<void> {
    await resetGenericPassword(item(name));
  },
};
