import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApiQuery } from '../../api/queries';
import type { DraftEditor } from '../drafts/use-draft-editor';

/** Adds the post to the draft as a quotation, once. */
export function useQuotedPost(editor: DraftEditor, postId: string | undefined): void {
  const postText = useApiQuery(
    'getPost',
    { id: postId ?? '' },
    { enabled: postId !== undefined, gcTime: 0 },
  ).data?.text;

  const addQuotation = useEffectEvent((text: string) => {
    const { body } = editor.draft;
    const quotation = `“${text.trim()}”`;
    if (!body.includes(quotation)) editor.changeDraft({ body: `${quotation}\n\n${body}` });
    // Otherwise a reload would bring back a quotation that the writer has shortened.
    router.setParams({ postId: undefined });
  });
  useEffect(() => {
    if (postText) addQuotation(postText);
  }, [postText]);
}
