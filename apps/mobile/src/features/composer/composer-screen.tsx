import { isRefusal } from '@penpal/contract';
import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';
import { useIsOnline } from '../../api/connectivity';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { useDraftStore } from '../drafts/draft-store';
import { Composer } from './composer';
import { useRecipient, type Recipient } from './use-recipient';

/** Keeps a draft within reach when its recipient is gone, or is not in the cache and cannot load. */
function createUnknownRecipient(id: string, isNotFound: boolean): Recipient {
  return {
    member: { id, displayName: 'a member', photoUrl: null, country: null, isFormer: false },
    writingRefusal: isNotFound ? 'recipient_unavailable' : null,
    waitUntil: null,
    awayUntil: null,
    firstLetterQuestion: '',
  };
}

export function ComposerScreen() {
  const { memberId, connectionId, postId } = useLocalSearchParams<{
    memberId: string;
    connectionId?: string;
    postId?: string;
  }>();
  const areDraftsLoaded = useStore(useDraftStore().state, (state) => state.isLoaded);
  const { recipient, query } = useRecipient(memberId, connectionId);
  const isNotFound = isRefusal(query.error, 'not_found');
  // Only the first attempt is awaited: a later refetch must not take the editor away.
  const isRecipientExpected = useIsOnline() && !recipient && !query.isFetched;

  if (!areDraftsLoaded || isRecipientExpected) {
    return (
      <Screen>
        <ScreenHeader title="Your letter" backHref="/mailbox" />
        <ScreenBody>
          <QueryPlaceholder query={query} />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Composer
      key={memberId}
      recipient={recipient ?? createUnknownRecipient(memberId, isNotFound)}
      postId={postId}
    />
  );
}
