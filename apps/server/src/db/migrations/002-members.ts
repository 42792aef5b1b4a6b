export const membersMigration = `
-- One hash for each non-empty subset of the interests. The 1-based array index of a subset is its
-- bit mask. Two members share n interests only if they share the hash of a subset of size n.
create function hash_interest_subsets(interests text[]) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  hashes integer[] := '{}';
  interest text;
  subset_hash integer;
begin
  foreach interest in array interests loop
    foreach subset_hash in array 0 || hashes loop
      hashes := hashes || (subset_hash # hashtext(interest));
    end loop;
  end loop;
  return hashes;
end $$;

-- A deleted member keeps a blank row, so that their letters keep a sender.
create table members (
  id uuid primary key default gen_random_uuid(),
  serial_number integer generated always as identity unique,
  auth_uid uuid unique references accounts on delete set null,
  display_name text not null,
  photo_id uuid,
  country text,
  interests text[] not null,
  interest_subset_hashes integer[] generated always as (hash_interest_subsets(interests)) stored,
  lifestyle_tags text[] not null,
  bio text not null,
  languages text[] not null default '{}',
  letter_length text,
  reply_rhythm text,
  first_letter_question text not null default '',
  is_requests_paused boolean not null default false,
  request_cap integer,
  requires_shared_language boolean not null default false,
  accepted_age_bands text[] not null default '{}',
  is_photo_for_pen_pals_only boolean not null default false,
  away_until date,
  -- The start of away_until in the member's time zone.
  away_ends_at timestamptz(3),
  terms_accepted_at timestamptz(3) not null,
  last_active_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3)
);
create unique index on members (photo_id) where photo_id is not null;
create index on members using gin (interest_subset_hashes) with (fastupdate = off);

create table photos (
  member_id uuid primary key references members,
  jpeg bytea not null
);

create table daily_picks (
  member_id uuid not null references members,
  date date not null,
  picked_member_ids uuid[] not null,
  primary key (member_id, date)
);

create table moderation_results (
  id bigint generated always as identity primary key,
  member_id uuid references members,
  content_id uuid not null,
  flagged boolean not null,
  categories text[] not null,
  checked_at timestamptz(3) not null
);
create index on moderation_results (member_id, flagged);
`;
