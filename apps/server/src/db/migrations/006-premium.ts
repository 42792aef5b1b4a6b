export const premiumMigration = `
create table entitlements (
  member_id uuid primary key references members,
  premium_until timestamptz(3) not null
);

create table ai_consents (
  member_id uuid primary key references members,
  consented_at timestamptz(3) not null
);
`;
