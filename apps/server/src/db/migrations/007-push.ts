export const pushMigration = `
-- A device belongs to a session, so sign-out and account deletion clear its token.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android'))
);

-- Letters whose push jobs have been enqueued.
create table pushed_letters (
  letter_id uuid primary key references letters on delete cascade
);
`;
