import { mailboxSegments, type MailboxSegment } from '@penpal/contract';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { useApiPages, useApiQuery } from '../../api/queries';
import { Button, IconButton } from '../../ui/button';
import { PagedList } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Segments } from '../../ui/segments';
import { layoutStyles } from '../../ui/theme';
import { RestrictionNotice } from '../safety/restriction-notice';
import { ConnectionRow } from './connection-row';
import { EmptyMailbox } from './empty-mailbox';
import { SegmentFilters, tabIdsBySegment } from './segment-filters';

interface MailboxPaneProps {
  /** The `segment` parameter of the URL. */
  segmentParameter: string | undefined;
  selectedConnectionId?: string;
  isVisible: boolean;
}

export function MailboxPane({
  segmentParameter,
  selectedConnectionId,
  isVisible,
}: MailboxPaneProps) {
  const segment = mailboxSegments.find((id) => id === segmentParameter) ?? 'pen-pals';

  const queryOptions = { enabled: isVisible, staleTime: 0 };
  const { data: badges, refetch: refetchBadges } = useApiQuery(
    'getMailboxBadges',
    {},
    queryOptions,
  );
  const query = useApiPages('listMailbox', { segment }, queryOptions);

  function selectSegment(nextSegment: MailboxSegment) {
    router.setParams({ segment: nextSegment });
    void refetchBadges();
  }

  return (
    <Screen>
      <ScreenHeader title="Mailbox">
        <Button label="Drafts" variant="quiet" onPress={() => router.push('/drafts')} />
        <IconButton
          label="Search your letters"
          glyph={Search}
          onPress={() => router.push('/search')}
        />
      </ScreenHeader>
      <RestrictionNotice />
      <View style={layoutStyles.content}>
        <Segments
          segments={[
            { id: 'requests', label: 'Requests', badgeCount: badges?.requestCount },
            { id: 'pen-pals', label: 'Pen pals', badgeCount: badges?.penPalUnreadCount },
            { id: 'sent', label: 'Sent' },
          ]}
          selectedId={tabIdsBySegment[segment]}
          onSelect={selectSegment}
        />
      </View>
      <PagedList
        key={segment}
        query={query}
        estimatedItemSize={120}
        extraData={selectedConnectionId}
        header={
          <SegmentFilters
            segment={segment}
            pastUnreadCount={badges?.pastUnreadCount}
            onSelect={selectSegment}
          />
        }
        emptyState={<EmptyMailbox segment={segment} />}
        renderItem={(connection) => (
          <ConnectionRow
            connection={connection}
            segment={segment}
            isSelected={connection.id === selectedConnectionId}
            onPress={() => router.push(`/letters/${connection.id}?segment=${segment}`)}
          />
        )}
      />
    </Screen>
  );
}
