import { useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useApiPages } from '../../api/queries';
import { Button, IconButton } from '../../ui/button';
import { getInterestName } from '../../ui/catalogue-names';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { FixedBar, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { RestrictionNotice } from '../safety/restriction-notice';
import { InterestFilter } from './interest-filter';
import { Noticeboard } from './noticeboard';
import { PinnedPaper } from './pinned-paper';
import { dropOlderPostPages } from './post-cache';
import { PostList } from './post-list';
import { useLastCreatedPostId } from './use-create-post';

/** Above this font scale, a labelled button leaves the title no room. */
const maxFontScaleForLabel = 1.3;

function NewPostButton() {
  const props = { label: 'New post', glyph: Pin, onPress: () => router.push('/square/new') };
  const { fontScale } = useWindowDimensions();
  return fontScale > maxFontScaleForLabel ? <IconButton {...props} /> : <Button {...props} />;
}

function NoPosts({ interest }: { interest: string | undefined }) {
  return (
    <PinnedPaper>
      <EmptyState
        glyph={Pin}
        title={interest ? `Nothing about ${getInterestName(interest)} yet` : 'The board is empty'}
        message="Be the first. Choose New post and pin up a moment from your day."
      />
    </PinnedPaper>
  );
}

function SquareFeed() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [interest, setInterest] = useState<string>();
  const [refreshCount, setRefreshCount] = useState(0);
  const query = useApiPages('listPosts', { interest }, { enabled: useIsFocused() });

  function changeInterest(nextInterest: string | undefined) {
    dropOlderPostPages(queryClient, { interest: nextInterest });
    setInterest(nextInterest);
  }

  async function refreshPosts() {
    dropOlderPostPages(queryClient, { interest });
    setRefreshCount(refreshCount + 1);
    const { isSuccess } = await query.refetch();
    if (isSuccess) showToast('The Square is up to date.');
  }

  return (
    <Screen>
      <ScreenHeader title="Square">
        <IconButton
          label="Refresh"
          glyph={RefreshCw}
          isDisabled={!isOnline}
          onPress={() => void refreshPosts()}
        />
        <NewPostButton />
      </ScreenHeader>
      <RestrictionNotice />
      <FixedBar>
        <InterestFilter selectedId={interest} onChange={changeInterest} />
      </FixedBar>
      <Noticeboard>
        <PostList
          // A new key starts the list at its top.
          key={`${interest}/${refreshCount}`}
          query={query}
          emptyState={<NoPosts interest={interest} />}
          footer={
            Boolean(query.data?.pages[0]?.items.length) && (
              <Text variant="postmark" isCentered>
                That is the whole board
              </Text>
            )
          }
        />
      </Noticeboard>
    </Screen>
  );
}

export function SquareScreen() {
  // Posting resets the filter and the scroll position, so that the author sees their new post.
  return <SquareFeed key={useLastCreatedPostId()} />;
}
