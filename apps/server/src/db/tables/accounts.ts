import type { Generated } from 'kysely';

export type SignInAudience = 'member' | 'staff';

export interface AccountTables {
  accounts: {
    id: Generated<string>;
    email: string | null;
    birthDate: string | null;
    timeZone: Generated<string>;
    pinnedDate: string | null;
    pinnedUntil: Date | null;
    createdAt: Date;
  };
  signInAttempts: {
    id: string;
    audience: SignInAudience;
    email: string;
    codeHash: string;
    linkHash: string;
    wrongCodeCount: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
    usedAt: Date | null;
  };
  appleIdentities: {
    /** The `sub` claim of Apple's identity token. */
    subject: string;
    accountId: string;
    /** Kept only to revoke it when the account is deleted. */
    encryptedRefreshToken: string;
  };
  usedAppleNonces: {
    nonce: string;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    accountId: string;
    createdAt: Date;
    expiresAt: Date;
  };
  refreshTokens: {
    tokenHash: string;
    sessionId: string;
    usedAt: Date | null;
    retryId: string | null;
  };
  ageRefusals: {
    identityHash: string;
    expiresAt: Date;
  };
  rateLimits: {
    key: string;
    points: number;
    /** Milliseconds since the epoch. */
    expire: string | null;
  };
}
