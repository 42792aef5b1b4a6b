export type StoreVerifier = object;
