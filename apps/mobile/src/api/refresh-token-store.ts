import * as SecureStore from 'expo-secure-store';

const storeKey = 'refresh-token';

export const tokenDelivery: 'body' | 'cookie' = 'body';

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(storeKey)) ?? undefined;
}

export function writeRefreshToken(token: string | undefined): Promise<void> {
  return token ? SecureStore.setItemAsync(storeKey, token) : SecureStore.deleteItemAsync(storeKey);
}
