export const pushMigration = `
-- A device belongs to a session, so sign-out and account deletion clear its token.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android'))
);
`;
