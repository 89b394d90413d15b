/** Encrypted storage that goes with the app, shaped as redux-persist expects. */
export interface CacheService {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
