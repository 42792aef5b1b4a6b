import { del, get, set } from 'idb-keyval';

/** IndexedDB, so that the cache takes none of the localStorage quota that drafts use. */
export const cacheStorage = {
  getItem: (key: string) => get<string>(key),
  setItem: (key: string, value: string) => set(key, value),
  removeItem: (key: string) => del(key),
};
