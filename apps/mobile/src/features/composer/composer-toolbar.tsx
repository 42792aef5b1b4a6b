import type { MemberSummary } from '@penpal/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceInfo } from '../../api/use-service-info';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Icon, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { minTargetSize } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnMember } from '../accounts/use-own-member';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { IdeasSheet } from '../ideas/ideas-sheet';
import { openPaywall } from '../premium/open-paywall';
import { StylePickerSheet } from '../styles/style-picker-sheet';

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function Tool({
  label,
  glyph,
  onPress,
  isDisabled,
}: {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  isDisabled: boolean;
}) {
  return (
    <Touchable role="button" disabled={isDisabled} onPress={onPress} style={styles.tool}>
      <Icon glyph={glyph} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

interface ComposerToolbarProps {
  editor: DraftEditor;
  recipient: MemberSummary;
  isDisabled: boolean;
  onInsert: (text: string) => void;
}

export function ComposerToolbar({ editor, recipient, isDisabled, onInsert }: ComposerToolbarProps) {
  const viewer = useOwnMember();
  const hasIdeas = Boolean(useServiceInfo()?.ideasProviderName);
  const [openSheet, setOpenSheet] = useState<
    'stationery' | 'envelope' | 'ideas' | 'discard' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row gap="xs" isWrapping>
      <Tool
        label="Stationery"
        glyph={FileText}
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('stationery')}
      />
      <Tool
        label="Envelope"
        glyph={Mail}
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('envelope')}
      />
      {hasIdeas && (
        <Tool
          label="Ideas"
          glyph={Lightbulb}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('ideas')}
        />
      )}
      <Tool
        label="Discard"
        glyph={Trash}
        isDisabled={isDisabled || editor.draft.body === ''}
        onPress={() => setOpenSheet('discard')}
      />

      {(openSheet === 'stationery' || openSheet === 'envelope') && (
        <StylePickerSheet
          kind={openSheet}
          draft={editor.draft}
          addressee={recipient.displayName}
          senderCountry={viewer.country}
          isPremium={viewer.isPremium}
          onChange={editor.changeDraft}
          onLockedStylePress={() => {
            closeSheet();
            openPaywall('style');
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'ideas' && (
        <IdeasSheet
          recipientId={recipient.id}
          draft={editor.draft.body}
          onInsert={onInsert}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          title="Discard this draft?"
          message="It will be removed from all your devices, and can't be brought back."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() => void editor.clearDraft().then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
