import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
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

/** Why the letter cannot be sent, if it cannot. */
export function WritingRefusalNotice({
  recipient: { writingRefusal, waitUntil, connectionId },
}: {
  recipient: Recipient;
}) {
  if (!writingRefusal) return null;
  return (
    <Notice
      tone="warning"
      message={describeRefusal(writingRefusal, { retryAt: waitUntil ?? undefined })}
    >
      {writingRefusal === 'they_wrote_first' && connectionId !== undefined && (
        <AcceptButton connectionId={connectionId} />
      )}
    </Notice>
  );
}
