import { isRefusal, limits } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { describeError } from '../../api/error-messages';
import { updateCachedResponses, useApiMutation, useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { goBack, Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useDeviceDraft } from '../drafts/device-draft';
import { mergeNote, type NoteDraft } from './merge-note';

export function NoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useApiQuery('getNote', { id });
  const editor = useDeviceDraft<NoteDraft>(`note-edit/${id}`);
  const unchangedDraft = query.data && { text: query.data.text, baseText: query.data.text };
  const draft = editor.isLoaded ? (editor.draft ?? unchangedDraft) : undefined;
  const saveNote = useApiMutation('saveNote', {
    async onSuccess(note) {
      updateCachedResponses(queryClient, 'getNote', { id }, () => note);
      await editor.clearDraft();
      showToast('Your note is saved.');
    },
    async onError(error) {
      if (!isRefusal(error, 'note_changed') || !draft) return;
      const { data: serverNote } = await query.refetch();
      if (serverNote) editor.setDraft(mergeNote(draft, serverNote.text));
    },
  });
  const closeScreen = () => goBack(`/letters/${id}`);

  return (
    <Screen>
      <ScreenHeader
        title="Private note"
        subtitle={editor.draft === null ? undefined : 'Not saved yet'}
        backHref={`/letters/${id}`}
      >
        {draft && (
          <Button
            label="Save"
            isBusy={saveNote.isPending}
            onPress={() => saveNote.mutate({ id, ...draft }, { onSuccess: closeScreen })}
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        {!draft ? (
          <QueryPlaceholder query={query} />
        ) : (
          <TextField
            label="Things to remember"
            hint="Birthdays, the name of the cat, what to ask next time. Only you can see this."
            multiline
            style={{ minHeight: 260 }}
            readOnly={saveNote.isPending}
            lengthRange={limits.privateNote}
            value={draft.text}
            onChangeText={(text) => editor.setDraft({ ...draft, text })}
            error={saveNote.error ? describeError(saveNote.error) : undefined}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
