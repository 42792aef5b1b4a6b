import { limits } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { describeError } from '../../api/error-messages';
import { updateCachedResponses, useApiMutation, useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { goBack, Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard';

export function NoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useApiQuery('getNote', { id });
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? query.data?.text;
  const saveNote = useApiMutation('saveNote', {
    onSuccess: (note) => updateCachedResponses(queryClient, 'getNote', { id }, () => note),
  });
  // In an effect, so that the guard below is already off when the screen closes.
  useEffect(() => {
    if (!saveNote.isSuccess) return;
    showToast('Your note is saved.');
    goBack(`/letters/${id}`);
  }, [saveNote.isSuccess, id]);

  return (
    <Screen>
      <ScreenHeader title="Private note" backHref={`/letters/${id}`}>
        {text !== undefined && (
          <Button
            label="Save"
            isBusy={saveNote.isPending}
            onPress={() => saveNote.mutate({ id, text })}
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
            onChangeText={setEditedText}
            error={saveNote.error ? describeError(saveNote.error) : undefined}
          />
        )}
      </ScreenBody>
      <UnsavedChangesGuard hasChanges={text !== query.data?.text && !saveNote.isSuccess} />
    </Screen>
  );
}
