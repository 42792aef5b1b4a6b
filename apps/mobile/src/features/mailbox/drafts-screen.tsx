import { limits } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { View } from 'react-native';
import { listCachedPages, useApiQuery } from '../../api/queries';
import { EmptyState } from '../../ui/empty-state';
import { CharacterCounter } from '../../ui/field';
import { Card, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { MemberText } from '../../ui/member-text';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { LocalDraft } from '../drafts/draft';
import { useDraftStore, useDraftsWithText } from '../drafts/draft-store';
import { StationeryThumbnail } from '../styles/style-previews';

function DraftCard({ draft }: { draft: LocalDraft }) {
  const connection = listCachedPages(useQueryClient(), 'readThread')
    .map((page) => page.connection)
    .find(({ member, state }) => member.id === draft.recipientId && state === 'accepted');
  const profile = useApiQuery(
    'getMember',
    { id: draft.recipientId },
    { enabled: !connection },
  ).data;
  const recipient = connection?.member ?? profile;
  const params = { memberId: draft.recipientId, connectionId: connection?.id };
  return (
    <Touchable role="link" onPress={() => router.push({ pathname: '/write/[memberId]', params })}>
      <Card>
        <Row>
          <StationeryThumbnail stationeryId={draft.stationeryId} width={52} />
          <View style={layoutStyles.fill}>
            <Text variant="heading">To {recipient?.displayName ?? 'a member'}</Text>
            <CharacterCounter text={draft.body} range={limits.letterBody} />
          </View>
        </Row>
        <MemberText
          text={[draft.body, ...draft.otherVersions].join(' ')}
          color="pencil"
          numberOfLines={3}
        />
      </Card>
    </Touchable>
  );
}

/** Every draft, including those to people who are in no mailbox list. */
export function DraftsScreen() {
  const { requestSync } = useDraftStore();
  return (
    <Screen>
      <ScreenHeader title="Drafts" backHref="/mailbox" />
      <List
        items={useDraftsWithText()}
        estimatedItemSize={140}
        onRefresh={() => Promise.resolve(requestSync())}
        renderItem={(draft) => <DraftCard draft={draft} />}
        emptyState={
          <EmptyState
            glyph={Feather}
            title="No drafts"
            message="A letter that you start and leave waits here, on all your devices."
          />
        }
      />
    </Screen>
  );
}
