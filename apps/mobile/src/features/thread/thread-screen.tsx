import type { LegendListRef } from '@legendapp/list/react-native';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { getCountryName } from '../../ui/catalogue-names';
import { PagedList } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LetterView } from '../letters/letter-view';
import { ThreadFooter } from './thread-footer';
import { ThreadMenu } from './thread-menu';
import { ThreadNotices } from './thread-notices';
import { ThreadPlaceholder } from './thread-placeholder';

/** A search result sets everything besides `id`. */
type ThreadParameters = { id: string } & Partial<
  Record<'cursor' | 'letterId' | 'matchStart' | 'matchEnd', string>
>;

export function ThreadScreen() {
  const { id, cursor, letterId, matchStart, matchEnd } = useLocalSearchParams<ThreadParameters>();
  const query = useApiPages(
    'readThread',
    { id, cursor },
    { enabled: useIsFocused(), staleTime: 0 },
  );
  const listRef = useRef<LegendListRef>(null);
  const hasScrolledToPassageRef = useRef(false);
  const windowHeight = useWindowDimensions().height;

  function scrollToPassage(marker: View) {
    if (hasScrolledToPassageRef.current) return;
    hasScrolledToPassageRef.current = true;
    marker.measureInWindow((_left, top, _width, height) => {
      void listRef.current?.scrollToOffset({
        offset: Math.max(0, top + height - windowHeight / 2),
        animated: false,
      });
    });
  }

  const connection = query.data?.pages[0]?.connection;
  if (!connection) return <ThreadPlaceholder query={query} />;

  const { member } = connection;
  const passage = { start: Number(matchStart), end: Number(matchEnd), onLayout: scrollToPassage };
  return (
    <Screen>
      <ScreenHeader
        title={member.displayName}
        subtitle={member.country ? getCountryName(member.country) : undefined}
        backHref="/mailbox"
      >
        <ThreadMenu connection={connection} />
      </ScreenHeader>
      <PagedList
        // A new key starts the list at its top, where the letter that was just sent is.
        key={query.data?.pages[0]?.items.find((letter) => letter.isMine)?.id}
        ref={listRef}
        query={query}
        estimatedItemSize={280}
        extraData={member}
        header={
          <>
            <ThreadNotices connection={connection} />
            {cursor !== undefined && letterId !== connection.lastLetter?.id && (
              <Button
                label="Go to the latest letter"
                variant="quiet"
                onPress={() => router.replace(`/letters/${id}`)}
              />
            )}
          </>
        }
        emptyState={
          <Text color="pencil" isCentered>
            There are no letters to show.
          </Text>
        }
        renderItem={(letter) => (
          <LetterView
            letter={letter}
            penPal={member}
            passage={letter.id === letterId ? passage : undefined}
          />
        )}
      />
      <ThreadFooter connection={connection} />
    </Screen>
  );
}
