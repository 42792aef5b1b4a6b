import { isRefusal, postInputSchema, Refusal } from '@penpal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { callApi } from '../../api/call-api';
import { invalidateEndpoints } from '../../api/queries';
import { cacheNewPost } from './post-cache';
import type { PostDraftEditor } from './post-draft';

export const useLastCreatedPostId = create<string | null>(() => null);

function assertValidText(text: string): void {
  const message = postInputSchema.shape.text.safeParse(text).error?.issues[0]?.message;
  if (message) throw new Refusal('invalid_input', { fieldErrors: { text: message } });
}

/** Publishes the editor's draft. Only the server's confirmation clears the draft. */
export function useCreatePost(editor: PostDraftEditor) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      assertValidText(editor.draft.text);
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
