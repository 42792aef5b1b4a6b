import type { MemberSummary, Post } from '@penpal/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import type { SqlValue } from '../../db/prepare-query';
import { selectMemberSummary } from '../members/member-summary';
import { selectVisibleMembers } from '../members/visibility';

interface PostRow {
  id: string;
  author: MemberSummary;
  text: string;
  tags: string[];
  createdAt: Date;
}

/** Posts by members whom the viewer may see, in any state, as `PostRow`s. */
export function selectPostsOfVisibleMembers(db: Database, viewerId: SqlValue<string>) {
  const visibleAuthor = selectVisibleMembers(db, viewerId)
    .select(selectMemberSummary(viewerId).as('summary'))
    .where('members.id', '=', sql.ref<string>('posts.authorId'))
    // The limit stops the planner from starting at members, where it would sort all their posts.
    .limit(sql.lit(1));
  return db
    .selectFrom('posts')
    .crossJoinLateral(visibleAuthor.as('author'))
    .select([
      'posts.id',
      'posts.text',
      'posts.tags',
      'posts.createdAt',
      'author.summary as author',
    ]);
}

export function selectVisiblePosts(db: Database, viewerId: SqlValue<string>) {
  return selectPostsOfVisibleMembers(db, viewerId).where('posts.state', '=', sql.lit('published'));
}

export function toPost(row: PostRow, viewerId: string): Post {
  return {
    id: row.id,
    author: row.author,
    text: row.text,
    tags: row.tags,
    createdAt: row.createdAt.toISOString(),
    actions: row.author.id === viewerId ? ['delete'] : ['write_about', 'report'],
  };
}
