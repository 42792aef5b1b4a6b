export const squareMigration = `
create table posts (
  id uuid primary key,
  author_id uuid not null references members,
  text text not null,
  tags text[] not null,
  state text not null default 'published' check (state in ('published', 'hidden')),
  created_at timestamptz(3) not null
);
`;
