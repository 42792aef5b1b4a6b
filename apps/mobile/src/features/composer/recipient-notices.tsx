import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/dates';
import { Section } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { fonts } from '../../ui/theme';
import { paceDescriptions } from '../letters/paces';
import { useConnectionChange } from '../letters/use-connection-change';
import type { Recipient } from './use-recipient';

function AcceptButton({ connectionId }: { connectionId: string }) {
  const accept = useConnectionChange('acceptRequest');
  return (
    <>
      <ErrorNotice error={accept.error} />
      <Button
        label="Accept their letter"
        isBusy={accept.isPending}
        onPress={() => accept.mutate({ id: connectionId })}
      />
    </>
  );
}

/** What the writer should know about the recipient before starting. */
export function RecipientNotices({ recipient }: { recipient: Recipient }) {
  const {
    member,
    connectionId,
    writingRefusal,
    waitUntil,
    awayUntil,
    pace = 'at-once',
    isRequest,
    firstLetterQuestion,
  } = recipient;
  return (
    <>
      {writingRefusal && (
        <Notice
          tone="warning"
          message={describeRefusal(writingRefusal, { retryAt: waitUntil ?? undefined })}
        >
          {writingRefusal === 'they_wrote_first' && connectionId !== undefined && (
            <AcceptButton connectionId={connectionId} />
          )}
        </Notice>
      )}
      {awayUntil !== null && (
        <Notice message={`${member.displayName} is away until ${formatDay(awayUntil)}.`} />
      )}
      {pace !== 'at-once' && (
        <Notice
          message={`As you agreed, this letter will travel ${paceDescriptions[pace].phrase}.`}
        />
      )}
      {isRequest && !writingRefusal && (
        <Text variant="caption" color="pencil">
          This letter asks them to be your pen pal.
        </Text>
      )}
      {firstLetterQuestion !== '' && !writingRefusal && (
        <Section title={`${member.displayName} asks`}>
          <MemberText text={firstLetterQuestion} style={{ fontFamily: fonts.letterItalic }} />
        </Section>
      )}
    </>
  );
}
