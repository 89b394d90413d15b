import type { CacheService } from '../../src/services/cache';
import type { KeyValueStorage } from './storage';

export function createCache(storage: KeyValueStorage): CacheService {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(storage.removeItem(key)),
  };
}
