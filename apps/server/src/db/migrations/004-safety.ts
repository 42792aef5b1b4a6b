export const safetyMigration = `
create table blocks (
  blocker_id uuid not null references members,
  blocked_id uuid not null references members check (blocked_id <> blocker_id),
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table restrictions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  kind text not null check (kind in ('suspended', 'hidden', 'underage_review')),
  created_at timestamptz(3) not null,
  lifted_at timestamptz(3)
);
create index on restrictions (member_id, kind) where lifted_at is null;
`;
