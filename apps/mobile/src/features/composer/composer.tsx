import { isRefusal } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { KeyboardScrollView, useKeyboardHeight } from '../../ui/keyboard';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { layoutStyles, space, useIsWideLayout } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';
import { useDraftEditor } from '../drafts/use-draft-editor';
import { VersionChooser } from '../drafts/version-chooser';
import { ComposerToolbar } from './composer-toolbar';
import { DraftSheet } from './draft-sheet';
import { DraftStatus } from './draft-status';
import { findLastStyle } from './find-last-style';
import { insertText } from './insert-text';
import { RecipientNotices } from './recipient-notices';
import { ReferencePanel } from './reference-panel';
import { SealedScreen } from './sealed-screen';
import { useLapsedStyleReset } from './use-lapsed-style-reset';
import { useQuotedPost } from './use-quoted-post';
import type { Recipient } from './use-recipient';
import { useSendLetter } from './use-send-letter';
import { WritingRefusalNotice } from './writing-refusal-notice';

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  draftColumn: { flexGrow: 1, gap: space.md, paddingTop: space.md, paddingBottom: space.lg },
});

function isSendShortcut({ nativeEvent }: TextInputKeyPressEvent): boolean {
  // Only browsers report modifier keys.
  const { key, ctrlKey, metaKey } = nativeEvent as {
    key: string;
    ctrlKey?: boolean;
    metaKey?: boolean;
  };
  return key === 'Enter' && (ctrlKey === true || metaKey === true);
}

export function Composer({ recipient, postId }: { recipient: Recipient; postId?: string }) {
  const { member, connectionId, writingRefusal } = recipient;
  const queryClient = useQueryClient();
  const { isPremium } = useOwnMember();
  const editor = useDraftEditor(member.id, () =>
    findLastStyle(queryClient, connectionId, isPremium),
  );
  const { draft } = editor;
  const quotation = useQuotedPost(editor, writingRefusal ? undefined : postId);
  const send = useSendLetter(editor, quotation);
  const hasResetStyle = useLapsedStyleReset(editor);
  const cursorIndexRef = useRef(Infinity);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  // Between their letter and the keyboard, the draft needs all the room that is left.
  const isToolbarHidden = useKeyboardHeight() > 0 && isPanelOpen;
  const isSideBySide = useIsWideLayout() && connectionId !== undefined;
  const canSend = useIsOnline() && !writingRefusal && draft.otherVersions.length === 0;
  // Someone who cannot write is told before they start, but can always reach text they wrote.
  const isEditorVisible = !writingRefusal || draft.body !== '';

  // An error describes the text and the recipient as they were at Send.
  const clearSendError = useEffectEvent(() => send.isError && send.reset());
  useEffect(() => void clearSendError(), [draft.body, writingRefusal]);

  function insertAtCursor(text: string) {
    const { body, cursorIndex } = insertText(draft.body, cursorIndexRef.current, text);
    cursorIndexRef.current = cursorIndex;
    editor.changeDraft({ body });
  }

  function sendDraft() {
    if (canSend && !send.isPending) send.mutate({ shouldWarnIfPasted: true });
  }

  if (send.isSuccess) return <SealedScreen result={send.data} />;
  return (
    <Screen>
      <ScreenHeader
        title={`To ${member.displayName}`}
        backHref={connectionId ? `/letters/${connectionId}` : `/members/${member.id}`}
        isFullWidth={isSideBySide}
      >
        <Button label="Send" isDisabled={!canSend} isBusy={send.isPending} onPress={sendDraft} />
      </ScreenHeader>

      <View style={[layoutStyles.fill, isSideBySide && styles.sideBySide]}>
        {connectionId !== undefined && (
          <ReferencePanel
            isOpen={isPanelOpen}
            onOpenChange={setIsPanelOpen}
            connectionId={connectionId}
            penPal={member}
            tickedQuestions={draft.tickedQuestions}
            changeDraft={editor.changeDraft}
          />
        )}
        <KeyboardScrollView
          style={layoutStyles.fill}
          contentContainerStyle={[layoutStyles.content, styles.draftColumn]}
        >
          {!isEditorVisible && <WritingRefusalNotice recipient={recipient} />}
          <RecipientNotices recipient={recipient} />
          {hasResetStyle && <Notice message={describeRefusal('premium_style')} />}
          {isEditorVisible && (
            <DraftSheet
              editor={editor}
              recipientName={member.displayName}
              readOnly={send.isPending}
              onSelectionChange={(event) =>
                (cursorIndexRef.current = event.nativeEvent.selection.end)
              }
              onKeyPress={(event) => isSendShortcut(event) && sendDraft()}
            />
          )}
        </KeyboardScrollView>
      </View>

      {isEditorVisible && (
        <ScreenFooter>
          <WritingRefusalNotice recipient={recipient} />
          <VersionChooser editor={editor} />
          {editor.hasSaveFailed && (
            <Notice
              tone="error"
              message="This device could not save your draft. Free some space, or send it before you leave."
            />
          )}
          {!writingRefusal &&
            !isRefusal(send.error, 'pasted_opener', 'quota_exceeded', 'premium_style') && (
              <ErrorNotice error={send.error} />
            )}
          <DraftStatus editor={editor} />
          {!isToolbarHidden && (
            <ComposerToolbar
              editor={editor}
              recipient={member}
              isDisabled={send.isPending}
              onInsert={insertAtCursor}
            />
          )}
        </ScreenFooter>
      )}

      {isRefusal(send.error, 'pasted_opener') && (
        <ConfirmSheet
          title="This letter looks familiar"
          message={`${describeRefusal('pasted_opener')} If you send it as it is, it arrives labelled “Also sent to others”.`}
          confirmLabel="Send with the label"
          cancelLabel="Make it personal"
          onConfirm={() => send.mutate({ shouldWarnIfPasted: false })}
          onClose={send.reset}
        />
      )}
    </Screen>
  );
}
