// A GIN index on `reasons` has no order, so each page would sort every case with that reason.
const reasonIndexes = ['spam', 'scam', 'harassment', 'sexual', 'underage', 'other'].map(
  (reason) => `
create index on cases (priority, queued_at, id) where closed_at is null and reasons @> '{${reason}}';
create index on cases (closed_at, id) where closed_at is not null and reasons @> '{${reason}}';`,
);

export const safetyMigration = `
create table blocks (
  blocker_id uuid not null references members,
  blocked_id uuid not null references members check (blocked_id <> blocker_id),
  -- Null if the blocker could not see the member at the time.
  blocked_name text,
  created_at timestamptz(3) not null,
  primary key (blocked_id, blocker_id)
);
create index blocks_by_pair
  on blocks (least(blocker_id, blocked_id), greatest(blocker_id, blocked_id));
create index on blocks (blocker_id, created_at, blocked_id);

create table cases (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('user', 'post', 'letter')),
  -- No foreign key: a case outlives a deleted post or letter.
  target_id uuid not null,
  author_id uuid not null references members,
  -- The author's ids before they deleted their account and signed up again.
  former_author_ids uuid[] not null default '{}',
  state text not null default 'open'
    check (state in ('open', 'appealed', 'actioned', 'dismissed')),
  reasons text[] not null default '{}',
  report_count integer not null default 0,
  -- Also true for an open case whose automatic restriction is appealed.
  has_pending_appeal boolean not null default false,
  priority integer not null
    generated always as (case when 'underage' = any(reasons) then 0 else 1 end) stored,
  -- Incremented by every change, so that a decision applies only to the case as it was read.
  version integer not null default 1,
  queued_at timestamptz(3) not null,
  closed_at timestamptz(3),
  is_evidence_erased boolean not null default false,
  check ((closed_at is null) = (state in ('open', 'appealed')))
);
create unique index on cases (target_id, target_type) where state = 'open';
create index on cases (target_id);
create index on cases (author_id, queued_at, id);
create index on cases (priority, queued_at, id) where closed_at is null;
create index on cases (priority, queued_at, id) where has_pending_appeal;
create index on cases (closed_at, id) where closed_at is not null;
create index on cases (closed_at) where not is_evidence_erased;
${reasonIndexes.join('')}

create table reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references cases,
  reporter_id uuid not null references members,
  reason text not null
    check (reason in ('spam', 'scam', 'harassment', 'sexual', 'underage', 'other')),
  note text not null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) not null,
  unique (case_id, reporter_id)
);
create index on reports (reporter_id, state);

create table evidence (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references cases,
  -- Reports of unchanged content share one copy.
  digest text not null,
  content jsonb not null,
  jpeg bytea,
  created_at timestamptz(3) not null,
  unique (case_id, digest)
);

create table restrictions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  kind text not null check (kind in (
    'suspended', 'hidden', 'underage_review', 'post_hidden', 'letter_hidden', 'photo_removed'
  )),
  -- The cause. Only a decision on this case lifts the restriction.
  case_id uuid not null references cases,
  -- The moderator's reason, or null for an automatic restriction.
  reason text,
  is_scam boolean not null default false,
  -- For photo_removed: the copy that a restore puts back.
  evidence_id uuid references evidence on delete set null,
  appeal_state text not null default 'available'
    check (appeal_state in ('available', 'pending', 'rejected')),
  appeal_text text,
  created_at timestamptz(3) not null,
  lifted_at timestamptz(3)
);
create index on restrictions (member_id, kind) where lifted_at is null;
create index on restrictions (member_id, created_at, id);
create index on restrictions (case_id);
create index on restrictions (evidence_id) where evidence_id is not null;

create table former_identities (
  identity_hash text not null,
  member_id uuid not null references members,
  primary key (identity_hash, member_id)
);
create index on former_identities (member_id);

-- A removed moderator keeps a row, so that the audit log keeps its author.
create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz(3) not null,
  removed_at timestamptz(3)
);

create table staff_sessions (
  token_hash text primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz(3) not null
);

create table audit_log (
  id bigint generated always as identity primary key,
  staff_id uuid not null references staff,
  action text not null,
  -- A code from a fixed list, so that no member's text can be copied into the log.
  reason text,
  case_id uuid references cases,
  member_id uuid references members,
  created_at timestamptz(3) not null
);
create index on audit_log (case_id, id);
create index on audit_log (member_id, id);
create index on audit_log (id) where reason is not null;

create function refuse_audit_log_change() returns trigger language plpgsql as $$
begin
  raise exception 'audit_log is append-only: % is not allowed', tg_op;
end $$;
create trigger audit_log_is_append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_log_change();

-- For the console's search by the start of a name.
create index on members ((lower(display_name) collate "C"), id);
`;
