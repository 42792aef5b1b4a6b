export const squareMigration = `
create table posts (
  id uuid primary key,
  author_id uuid not null references members,
  text text not null,
  tags text[] not null,
  state text not null default 'published' check (state in ('published', 'hidden')),
  created_at timestamptz(3) not null
);
create index on posts (created_at, id) where state = 'published';
create index on posts (author_id, created_at, id);

-- posts.tags in page order. A filter on the array itself reads every post for an unused interest.
create table post_tags (
  tag text not null,
  created_at timestamptz(3) not null,
  post_id uuid not null references posts on delete cascade,
  primary key (tag, created_at, post_id)
);
create index on post_tags (post_id);

-- Separate from posts, so that deleting a post does not lower the count.
create table post_quotas (
  member_id uuid primary key references members,
  count integer not null,
  resets_at timestamptz(3) not null
);
`;
