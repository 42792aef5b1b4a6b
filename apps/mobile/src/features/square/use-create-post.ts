import { isRefusal, limits } from '@penpal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { assertValidText } from '../../api/assert-valid-text';
import { callApi } from '../../api/call-api';
import { invalidateEndpoints } from '../../api/queries';
import { cacheNewPost } from './post-cache';
import type { PostDraftEditor } from './post-draft';

export const useLastCreatedPostId = create<string | null>(() => null);

/** Publishes the editor's draft. Only the server's confirmation clears the draft. */
export function useCreatePost(editor: PostDraftEditor) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      assertValidText('text', editor.draft.text, limits.postText);
      await editor.saveDraft();
      return callApi('createPost', editor.draft);
    },
    async onSuccess(post) {
      cacheNewPost(queryClient, post);
      invalidateEndpoints(queryClient, ['listPosts']);
      useLastCreatedPostId.setState(post.id);
      await editor.clearDraft();
    },
    onError(error) {
      if (isRefusal(error, 'id_conflict')) editor.changeDraft({ id: randomUUID() });
    },
  });
}
