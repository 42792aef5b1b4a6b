export type AppleSignIn = object;
