export interface PremiumTables {
  entitlements: {
    memberId: string;
    premiumUntil: Date;
  };
  aiConsents: {
    memberId: string;
    consentedAt: Date;
  };
}
