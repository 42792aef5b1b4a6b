import * as z from 'zod';
import { interestIds } from '../catalogues/interests';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import {
  createIdListSchema,
  createPageSchema,
  cursorSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from '../schemas';
import { createTextSchema } from '../text';
import { memberSummarySchema } from './members';

const tagListSchema = createIdListSchema(interestIds, 'Choose interests from the list.');

const postActionSchema = z.enum(['write_about', 'report', 'delete']);

export const postSchema = z.object({
  id: z.string(),
  author: memberSummarySchema,
  text: z.string(),
  tags: z.array(z.string()),
  createdAt: timestampSchema,
  actions: z.array(postActionSchema),
});
export type Post = z.infer<typeof postSchema>;

export const squareEndpoints = {
  createPost: {
    method: 'PUT',
    path: '/posts/:id',
    access: 'member',
    input: z.object({
      id: idSchema,
      text: createTextSchema(limits.postText),
      tags: tagListSchema
        .max(limits.maxPostTags, `Choose up to ${limits.maxPostTags} interests.`)
        .default([]),
    }),
    output: postSchema,
  },
  listPosts: {
    method: 'GET',
    path: '/posts',
    access: 'member',
    input: z.object({
      interest: tagListSchema.element.optional(),
      authorId: idSchema.optional(),
      cursor: cursorSchema,
    }),
    /** Posts come newest first. */
    output: createPageSchema(postSchema),
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    access: 'member',
    input: z.object({ id: idSchema }),
    output: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    access: 'member',
    input: z.object({ id: idSchema }),
    output: emptySchema,
  },
} as const satisfies Endpoints;
