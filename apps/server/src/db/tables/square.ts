import type { Generated } from 'kysely';

export type PostState = 'published' | 'hidden';

export interface SquareTables {
  posts: {
    id: string;
    authorId: string;
    text: string;
    tags: string[];
    state: Generated<PostState>;
    createdAt: Date;
  };
  postTags: {
    tag: string;
    createdAt: Date;
    postId: string;
  };
  postQuotas: {
    memberId: string;
    count: number;
    resetsAt: Date;
  };
}
