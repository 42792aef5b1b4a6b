export const lettersMigration = `
create extension if not exists pg_trgm;

create table connections (
  id uuid primary key default gen_random_uuid(),
  requester_id uuid not null references members,
  recipient_id uuid not null references members check (recipient_id <> requester_id),
  state text not null check (state in ('pending', 'accepted', 'declined', 'closed')),
  created_at timestamptz(3) not null,
  accepted_at timestamptz(3),
  last_letter_at timestamptz(3) not null,
  ended_at timestamptz(3),
  end_reason text check (end_reason in ('declined', 'withdrawn', 'farewell', 'blocked', 'deleted')),
  ended_by_id uuid,
  farewell_note_id text,
  pace text not null default 'at-once',
  proposed_pace text,
  pace_proposer_id uuid
);
create unique index connections_one_open_per_pair
  on connections (least(requester_id, recipient_id), greatest(requester_id, recipient_id))
  where state in ('pending', 'accepted');
create index on connections (requester_id, last_letter_at, id);
create index on connections (recipient_id, last_letter_at, id);
create index on connections (recipient_id, last_letter_at, id) where state = 'pending';

create table letters (
  id uuid primary key,
  connection_id uuid not null references connections on delete cascade,
  sender_id uuid not null references members,
  recipient_id uuid not null references members,
  body text not null,
  -- The body after foldText.
  search_text text not null,
  is_request boolean not null default false,
  is_also_sent_to_others boolean not null default false,
  cautions text[] not null default '{}',
  stationery_id text not null,
  envelope_id text not null,
  state text not null default 'sent' check (state in ('sent', 'hidden')),
  created_at timestamptz(3) not null,
  arrives_at timestamptz(3) not null,
  read_at timestamptz(3)
);
create index on letters (connection_id, created_at, id);
create index on letters (sender_id, created_at, id) where state = 'sent';
create index on letters (recipient_id, created_at, id) where state = 'sent';
create index on letters (recipient_id, connection_id) where read_at is null;
create index on letters (sender_id, created_at) where is_request;

create table letter_quotas (
  member_id uuid not null references members,
  date date not null,
  count integer not null,
  primary key (member_id, date)
);

create table request_waits (
  requester_id uuid not null references members,
  recipient_id uuid not null references members,
  ends_at timestamptz(3) not null,
  primary key (requester_id, recipient_id)
);
create index on request_waits (recipient_id);
`;
