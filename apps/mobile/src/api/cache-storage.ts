import { File, Paths } from 'expo-file-system';
import { getExportDirectory } from './export-directory';

function getCacheFile(key: string): File {
  return new File(Paths.cache, `${key}.json`);
}

/** Files in the cache directory, so that the cache takes none of the space that drafts use. */
export const cacheStorage = {
  async getItem(key: string): Promise<string | undefined> {
    const file = getCacheFile(key);
    return file.exists ? await file.text() : undefined;
  },
  setItem(key: string, value: string): void | Promise<void> {
    getCacheFile(key).write(value);
  },
  removeItem(key: string): void | Promise<void> {
    const file = getCacheFile(key);
    if (file.exists) file.delete();
    // Exports hold the same account's letters, so they go with its cache.
    getExportDirectory().delete();
  },
};
