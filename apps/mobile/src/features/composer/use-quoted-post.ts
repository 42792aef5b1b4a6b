import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import type { DraftEditor } from '../drafts/use-draft-editor';

/** Adds the post to the draft as a quotation, once, and returns that quotation. */
export function useQuotedPost(
  editor: DraftEditor,
  postIdParameter: string | undefined,
): string | undefined {
  const [postId] = useState(postIdParameter);
  const postText = useApiQuery(
    'getPost',
    { id: postId ?? '' },
    { enabled: postId !== undefined, staleTime: Infinity, gcTime: 0 },
  ).data?.text;
  const quotation = postText && `“${postText.trim()}”`;

  const addQuotation = useEffectEvent((text: string) => {
    const { body } = editor.draft;
    if (!body.includes(text)) editor.changeDraft({ body: `${text}\n\n${body}` });
    // Otherwise a reload would bring back a quotation that the writer has shortened.
    router.setParams({ postId: undefined });
  });
  useEffect(() => {
    if (quotation) addQuotation(quotation);
  }, [quotation]);

  return quotation;
}
