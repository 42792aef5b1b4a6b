import type { Generated } from 'kysely';

export interface SquareTables {
  posts: {
    id: string;
    authorId: string;
    text: string;
    tags: string[];
    state: Generated<'published' | 'hidden'>;
    createdAt: Date;
  };
}
