export const deskMigration = `
-- A row with an empty body tells the writer's other devices that the draft was sent or discarded.
create table drafts (
  member_id uuid not null references members,
  -- No foreign key: its violation would show which hidden members exist.
  recipient_id uuid not null,
  id uuid not null,
  body text not null,
  stationery_id text not null,
  envelope_id text not null,
  ticked_questions text[] not null,
  revision uuid not null,
  created_at timestamptz(3) not null,
  primary key (member_id, recipient_id)
);
create index on drafts (member_id, created_at, id) where body <> '';

create table notes (
  member_id uuid not null references members,
  pen_pal_id uuid not null references members,
  text text not null,
  primary key (member_id, pen_pal_id)
);
`;
