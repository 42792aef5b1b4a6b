import { limits, type MemberSummary } from '@penpal/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { CharacterCounter } from '../../ui/field';
import { Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { goBack, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { EntryLayout } from '../accounts/entry-layout';
import { useOwnMember } from '../accounts/use-me';
import { useDraftEditor } from '../drafts/use-draft-editor';
import { StylePickerSheet } from '../styles/style-picker-sheet';
import { DraftSheet } from './draft-sheet';
import { useSendLetter } from './use-send-letter';

function Composer({ recipient }: { recipient: MemberSummary }) {
  const viewer = useOwnMember();
  const isOnline = useIsOnline();
  const editor = useDraftEditor(recipient.id);
  const send = useSendLetter(editor);
  const [styleKind, setStyleKind] = useState<'stationery' | 'envelope' | null>(null);
  if (send.isSuccess) {
    return (
      <EntryLayout>
        <Heading level={1} variant="title" isCentered>
          Sealed and sent
        </Heading>
        <Button label="Done" onPress={() => goBack('/mailbox')} />
      </EntryLayout>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={`To ${recipient.displayName}`} backHref="/mailbox">
        <Button label="Send" isDisabled={!isOnline} isBusy={send.isPending} onPress={send.mutate} />
      </ScreenHeader>
      <ScreenBody>
        <DraftSheet
          editor={editor}
          recipientName={recipient.displayName}
          readOnly={send.isPending}
        />
      </ScreenBody>
      <ScreenFooter>
        <ErrorNotice error={send.error} />
        <Row>
          <Button label="Stationery" variant="quiet" onPress={() => setStyleKind('stationery')} />
          <Button label="Envelope" variant="quiet" onPress={() => setStyleKind('envelope')} />
          <CharacterCounter text={editor.draft.body} range={limits.letterBody} />
        </Row>
      </ScreenFooter>
      {styleKind && (
        <StylePickerSheet
          kind={styleKind}
          draft={editor.draft}
          addressee={recipient.displayName}
          senderCountry={viewer.country}
          isPremium={viewer.isPremium}
          onChange={editor.changeDraft}
          onLockedStylePress={() => setStyleKind(null)}
          onClose={() => setStyleKind(null)}
        />
      )}
    </Screen>
  );
}

export function ComposerScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useApiQuery('getMember', { id: memberId });
  return query.data ? <Composer recipient={query.data} /> : <QueryPlaceholder query={query} />;
}
