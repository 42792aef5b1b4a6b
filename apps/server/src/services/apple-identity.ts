export interface AppleClaims {
  subject: string;
  nonce: string;
  /** Null if the token has no address, or Apple has not verified it. */
  verifiedEmail: string | null;
}

/** Each method rejects if Apple cannot be reached or gives no usable response. */
export interface AppleIdentity {
  /** Resolves to null unless Apple signed `identityToken` for this app and it is valid at `now`. */
  verifyIdentityToken(identityToken: string, now: Date): Promise<AppleClaims | null>;
  /** Resolves to null if Apple refuses `authorizationCode`. */
  exchangeAuthorizationCode(
    authorizationCode: string,
  ): Promise<{ subject: string; refreshToken: string } | null>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
