import type { Connection } from '@penpal/contract';
import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { ScreenFooter } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DraftLine } from '../drafts/draft-line';
import { RequestActions } from '../letters/request-actions';

function describeState({
  state,
  endReason,
  isRequester,
  member,
  writingRefusal,
}: Connection): string | null {
  if (member.isFormer) return 'This member has left. Their letters are yours to keep.';
  if (state === 'declined')
    return isRequester ? 'This request was declined.' : 'You declined this request.';
  if (endReason === 'withdrawn') return 'This request was withdrawn.';
  if (state === 'closed') return 'This correspondence has ended.';
  if (writingRefusal) return describeRefusal(writingRefusal);
  return state === 'pending' && isRequester ? `Waiting for ${member.displayName} to accept.` : null;
}

export function ThreadFooter({ connection }: { connection: Connection }) {
  const { id, member, waitUntil } = connection;
  const stateMessage = describeState(connection);
  return (
    <ScreenFooter>
      {stateMessage !== null && (
        <Text color="pencil" isCentered>
          {stateMessage}{' '}
          {waitUntil !== null &&
            connection.endedAt !== null &&
            describeRefusal('request_wait', { retryAt: waitUntil })}
        </Text>
      )}
      {connection.state === 'pending' && (
        <RequestActions
          connection={connection}
          onDeclined={() => router.dismissTo('/mailbox?segment=requests')}
        />
      )}
      <DraftLine recipientId={member.id} />
      {connection.actions.includes('reply') && (
        <Button
          label="Reply"
          glyph={Feather}
          onPress={() => router.push(`/write/${member.id}?connectionId=${id}`)}
        />
      )}
    </ScreenFooter>
  );
}
