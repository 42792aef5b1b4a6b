// A browser keeps the refresh token in an HttpOnly cookie, which scripts never see.
export const tokenDelivery: 'body' | 'cookie' = 'cookie';

export function readRefreshToken(): Promise<string | undefined> {
  return Promise.resolve(undefined);
}

export function writeRefreshToken(): Promise<void> {
  return Promise.resolve();
}
