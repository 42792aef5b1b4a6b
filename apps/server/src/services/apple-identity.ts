export type AppleIdentity = object;
