export const premiumMigration = `
-- member_id is null before a member claims the subscription, and after that member's deletion.
create table store_subscriptions (
  id bigint generated always as identity primary key,
  environment text not null,
  original_transaction_id text not null,
  member_id uuid references members,
  unique (environment, original_transaction_id)
);
create index on store_subscriptions (member_id);

-- The newest signed version of each transaction. Only notifications carry the renewal columns, so
-- those have their own signing time.
create table store_transactions (
  subscription_id bigint not null references store_subscriptions,
  transaction_id text not null,
  product_id text not null,
  purchased_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  is_revoked boolean not null,
  signed_at timestamptz(3) not null,
  will_renew boolean,
  grace_ends_at timestamptz(3),
  renewal_signed_at timestamptz(3),
  primary key (subscription_id, transaction_id)
);

-- Derived from store_transactions, so that authentication reads one row.
create table entitlements (
  member_id uuid primary key references members,
  premium_until timestamptz(3) not null
);

create table ai_consents (
  member_id uuid primary key references members,
  consented_at timestamptz(3) not null
);

create table idea_quotas (
  member_id uuid not null references members,
  date date not null,
  count integer not null,
  primary key (member_id, date)
);
`;
