import type { SecretsService } from '../../src/services/secrets';
import { createCache } from './cache';
import type { KeyValueStorage } from './storage';

export function createSecrets(storage: KeyValueStorage): SecretsService {
  const { getItem, setItem, removeItem } = createCache(storage);
  return { read: getItem, write: setItem, remove: removeItem };
}
