import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/** Durable JSON storage for one account's drafts. The query cache is stored elsewhere. */
export function createAccountStorage(accountId: string) {
  const accountPrefix = `account/${accountId}/`;
  // A screen that saves while it unmounts must not bring back data after sign-out.
  let isDeleted = false;

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(accountPrefix + keyPrefix));
  }

  return {
    accountId,
    async readItem<Value>(key: string): Promise<Value | null> {
      const json = await AsyncStorage.getItem(accountPrefix + key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    async readItems<Value>(keyPrefix: string): Promise<Value[]> {
      const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
      return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
    },
    /** A null `value` removes the item. */
    async writeItem(key: string, value: unknown): Promise<void> {
      if (isDeleted) return;
      if (value === null) await AsyncStorage.removeItem(accountPrefix + key);
      else await AsyncStorage.setItem(accountPrefix + key, JSON.stringify(value));
    },
    async deleteAllItems(): Promise<void> {
      isDeleted = true;
      const keys = await listKeys('');
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  const storage = useContext(AccountStorageContext);
  if (!storage) throw new Error('useAccountStorage was called with no account signed in');
  return storage;
}
