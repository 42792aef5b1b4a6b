import { limits } from '@penpal/contract';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { getFieldErrors } from '../../api/error-messages';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorNotice, Notice } from '../../ui/notice';
import { goBack, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { InterestsField } from '../members/interests-field';
import { usePostDraftEditor, type PostDraftEditor } from './post-draft';
import { useCreatePost } from './use-create-post';

function returnToSquare() {
  showToast('Your post is on the board.');
  goBack('/square');
}

function PostComposer({ editor }: { editor: PostDraftEditor }) {
  const creation = useCreatePost(editor);
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const textError = getFieldErrors(creation.error).text;

  function changeText(text: string) {
    editor.changeDraft({ text });
    if (creation.isError) creation.reset();
  }

  function submitPost() {
    // An open keyboard would cover an error under the text field.
    Keyboard.dismiss();
    creation.mutate(undefined, { onSuccess: returnToSquare });
  }

  function discardDraft() {
    setIsDiscarding(false);
    creation.reset();
    void editor.clearDraft();
  }

  return (
    <>
      <ScreenHeader title="New post" backHref="/square">
        {editor.draft.text !== '' && (
          <IconButton label="Discard draft" glyph={Trash} onPress={() => setIsDiscarding(true)} />
        )}
      </ScreenHeader>
      <ScreenBody>
        <TextField
          label="Your post"
          hint="Every member can read this, so leave out your address and other private details."
          placeholder="Something you saw, made, read or wondered about today"
          multiline
          readOnly={creation.isPending}
          value={editor.draft.text}
          onChangeText={changeText}
          lengthRange={limits.postText}
          error={textError}
          style={{ minHeight: 200 }}
        />
        <InterestsField
          label="Interests"
          hint={`Up to ${limits.maxPostTags}, so that the right people find it.`}
          selectedIds={editor.draft.tags}
          onChange={(tags) => editor.changeDraft({ tags })}
          maxCount={limits.maxPostTags}
        />
      </ScreenBody>
      <ScreenFooter>
        {editor.hasSaveFailed && (
          <Notice
            tone="warning"
            message="We couldn't save this draft on your device. Post it or copy it before you leave."
          />
        )}
        {textError === undefined && <ErrorNotice error={creation.error} />}
        {!isOnline && !editor.hasSaveFailed && (
          <Text variant="caption" color="pencil" isCentered>
            Your draft stays here until you are back online.
          </Text>
        )}
        <Button
          label="Post"
          glyph={Pin}
          isDisabled={!isOnline}
          isBusy={creation.isPending}
          onPress={submitPost}
        />
      </ScreenFooter>
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you wrote will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={discardDraft}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

export function PostComposerScreen() {
  const editor = usePostDraftEditor();
  return <Screen>{editor.isLoaded && <PostComposer editor={editor} />}</Screen>;
}
