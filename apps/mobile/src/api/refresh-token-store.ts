import * as SecureStore from 'expo-secure-store';

const storeKey = 'refresh-token';

// Readable while the phone is locked, and never restored to a second phone from a backup.
const storeOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenDelivery: 'body' | 'cookie' = 'body';

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(storeKey)) ?? undefined;
}

export function writeRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(storeKey, token, storeOptions)
    : SecureStore.deleteItemAsync(storeKey);
}
