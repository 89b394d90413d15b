import { NativeModules } from 'react-native';

interface Options {
  service: string;
}

export const keychainItems = new Map<string, { password: string }>();

/** The native half of react-native-keychain. Import it before the library loads. */
export const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }: Options, _username: string, password: string) => {
      keychainItems.set(service, { password });
      return { service };
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }: Options) => keychainItems.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }: Options) =>
    keychainItems.delete(service),
};

NativeModules.RNKeychainManager = nativeKeychain;

beforeEach(() => keychainItems.clear());
