import type { squareEndpoints } from '@penpal/contract';
import { createPost } from '../../features/square/create-post';
import { deletePost } from '../../features/square/delete-post';
import { getPost } from '../../features/square/get-post';
import { listPosts } from '../../features/square/list-posts';
import type { Handlers } from '../handler';

export const squareHandlers: Handlers<typeof squareEndpoints> = {
  createPost,
  listPosts,
  getPost,
  deletePost,
};
