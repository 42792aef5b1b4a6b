export const accountsMigration = `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  birth_date date,
  time_zone text not null default 'UTC',
  -- The local day that was running when time_zone last changed.
  pinned_date date,
  pinned_until timestamptz(3),
  created_at timestamptz(3) not null
);

create table sign_in_attempts (
  id uuid primary key,
  audience text not null check (audience in ('member', 'staff')),
  email text not null,
  code_hash text not null,
  link_hash text not null unique,
  wrong_code_count integer not null default 0,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  used_at timestamptz(3)
);
create index on sign_in_attempts (email, created_at);

create table apple_identities (
  subject text primary key,
  account_id uuid not null references accounts on delete cascade,
  encrypted_refresh_token text not null
);
create index on apple_identities (account_id);

create table used_apple_nonces (
  nonce text primary key,
  expires_at timestamptz(3) not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on sessions (account_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  used_at timestamptz(3),
  retry_id uuid
);
create index on refresh_tokens (session_id);

create table age_refusals (
  identity_hash text primary key,
  expires_at timestamptz(3) not null
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
