import { limits } from '@penpal/contract';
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

export function NoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useApiQuery('getNote', { id });
  const editor = useDeviceDraft<string>(`note/${id}`);
  const text = editor.isLoaded ? (editor.draft ?? query.data?.text) : undefined;
  const saveNote = useApiMutation('saveNote', {
    async onSuccess(note) {
      updateCachedResponses(queryClient, 'getNote', { id }, () => note);
      await editor.clearDraft();
      showToast('Your note is saved.');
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
        {text !== undefined && (
          <Button
            label="Save"
            isBusy={saveNote.isPending}
            onPress={() => saveNote.mutate({ id, text }, { onSuccess: closeScreen })}
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        {text === undefined ? (
          <QueryPlaceholder query={query} />
        ) : (
          <TextField
            label="Things to remember"
            hint="Birthdays, the name of the cat, what to ask next time. Only you can see this."
            multiline
            style={{ minHeight: 260 }}
            readOnly={saveNote.isPending}
            lengthRange={limits.privateNote}
            value={text}
            onChangeText={editor.setDraft}
            error={saveNote.error ? describeError(saveNote.error) : undefined}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
