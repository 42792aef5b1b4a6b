import { mailboxSegments, type MailboxSegment } from '@penpal/contract';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { useApiPages, useApiQuery } from '../../api/queries';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Segments } from '../../ui/segments';
import { layoutStyles, space } from '../../ui/theme';
import { RestrictionNotice } from '../safety/restriction-notice';
import { ConnectionRow } from './connection-row';
import { EmptyMailbox } from './empty-mailbox';

interface MailboxPaneProps {
  /** The `segment` parameter of the URL. */
  segmentParameter: string | undefined;
  selectedConnectionId?: string;
  isVisible: boolean;
}

function selectSegment(segment: MailboxSegment): void {
  router.setParams({ segment });
}

function PenPalFilters({
  segment,
  pastUnreadCount = 0,
}: {
  segment: MailboxSegment;
  pastUnreadCount?: number;
}) {
  const filters = [
    { id: 'pen-pals', label: 'All' },
    { id: 'your-turn', label: 'Your turn' },
    { id: 'past', label: pastUnreadCount > 0 ? `Past (${pastUnreadCount})` : 'Past' },
  ] as const;
  return (
    <Row
      role="radiogroup"
      aria-label="Filter"
      gap="sm"
      isWrapping
      style={{ marginBottom: space.md }}
    >
      {filters.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === segment}
          onPress={() => selectSegment(id)}
        />
      ))}
    </Row>
  );
}

export function MailboxPane({
  segmentParameter,
  selectedConnectionId,
  isVisible,
}: MailboxPaneProps) {
  const segment = mailboxSegments.find((id) => id === segmentParameter) ?? 'pen-pals';
  const tabId = segment === 'requests' || segment === 'sent' ? segment : 'pen-pals';
  const queryOptions = { enabled: isVisible, staleTime: 0 };
  const badges = useApiQuery('getMailboxBadges', {}, queryOptions).data;
  const query = useApiPages('listMailbox', { segment }, queryOptions);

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
          selectedId={tabId}
          onSelect={selectSegment}
        />
      </View>
      <PagedList
        key={segment}
        query={query}
        estimatedItemSize={170}
        extraData={selectedConnectionId}
        header={
          tabId === 'pen-pals' && (
            <PenPalFilters segment={segment} pastUnreadCount={badges?.pastUnreadCount} />
          )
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
