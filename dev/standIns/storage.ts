/** The part of the Web Storage API that stand-ins need. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** Hand in a map of your own to look at what gets stored. */
export function createMemoryStorage(
  items = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

/** A part of `storage` whose keys all begin with `name/`. */
export function folderIn(
  storage: KeyValueStorage,
  name: string,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(`${name}/${key}`),
    setItem: (key, value) => storage.setItem(`${name}/${key}`, value),
    removeItem: (key) => storage.removeItem(`${name}/${key}`),
  };
}
