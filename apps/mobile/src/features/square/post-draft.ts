import type { Input } from '@penpal/contract';
import { randomUUID } from 'expo-crypto';
import { useDeviceDraft } from '../drafts/device-draft';

/** Its id becomes the post's id. */
type PostDraft = Input<'createPost'>;

export type PostDraftEditor = ReturnType<typeof usePostDraftEditor>;

export function usePostDraftEditor() {
  const { draft: storedDraft, setDraft, ...editor } = useDeviceDraft<PostDraft>('post');
  const draft = storedDraft ?? { id: randomUUID(), text: '', tags: [] };

  function changeDraft(changes: Partial<PostDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft.text === '' && changedDraft.tags.length === 0 ? null : changedDraft);
  }

  return { ...editor, draft, changeDraft };
}
