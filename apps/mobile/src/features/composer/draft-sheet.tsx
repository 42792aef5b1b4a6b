import { useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { LetterSheet } from '../styles/letter-sheet';
import { getFaintInkColor, getInkStyle } from '../styles/stationery';

// In a browser, the textarea grows with its text and gives each paragraph its own direction.
// The caret shows the focus, so the sheet needs no outline.
const browserInputStyle: object = {
  fieldSizing: 'content',
  unicodeBidi: 'plaintext',
  outlineStyle: 'none',
};

const styles = StyleSheet.create({
  sheet: { flexGrow: 1 },
  input: {
    flexGrow: 1,
    minHeight: 6 * typography.letter.lineHeight,
    padding: 0,
    textAlignVertical: 'top',
    ...Platform.select({ web: browserInputStyle }),
  },
});

interface DraftSheetProps extends Pick<
  TextInputProps,
  'onSelectionChange' | 'onKeyPress' | 'readOnly'
> {
  editor: DraftEditor;
  recipientName: string;
}

export function DraftSheet({ editor, recipientName, ...inputProps }: DraftSheetProps) {
  const { body, stationeryId } = editor.draft;
  const [today] = useState(() => new Date().toISOString());
  return (
    <LetterSheet
      stationeryId={stationeryId}
      sender={useOwnMember()}
      writtenAt={today}
      style={styles.sheet}
    >
      <TextInput
        {...inputProps}
        aria-label="Your letter"
        multiline
        scrollEnabled={false}
        placeholder={`Dear ${recipientName},`}
        placeholderTextColor={getFaintInkColor(stationeryId)}
        value={body}
        onChangeText={(text) => editor.changeDraft({ body: text })}
        style={[getInkStyle(stationeryId), styles.input]}
      />
    </LetterSheet>
  );
}
